import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, loadEnv, type Plugin} from 'vite';

const DEV_DIRECTORY = import.meta.dirname;
const DEFAULT_API_URL = 'http://127.0.0.1:3000';
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js']
  .flatMap(extension => [`.web${extension}`, extension])
  .concat('.json');

/** Reanimated reads a worklet's dependencies from what this plugin attaches. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: /react-native-(reanimated|worklets)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code: result?.code ?? source, map: result?.map};
      },
    },
  };
}

export default defineConfig(({command, mode}) => ({
  root: DEV_DIRECTORY,
  plugins: [react(), createWorkletsPlugin()],
  define: {__DEV__: command === 'serve', global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions: EXTENSIONS}},
  },
  build: {
    // sqlite-wasm requests sqlite3.wasm by name, so assets carry no hash.
    rolldownOptions: {output: {assetFileNames: 'assets/[name][extname]'}},
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    // A phone is not subject to CORS, so the API sends no CORS headers.
    proxy: {
      '/api/': {
        target: loadEnv(mode, DEV_DIRECTORY).VITE_API_URL ?? DEFAULT_API_URL,
        changeOrigin: true,
        rewrite: url => url.slice('/api'.length),
      },
    },
  },
}));
