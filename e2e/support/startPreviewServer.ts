import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, type InlineConfig, preview} from 'vite';

/**
 * Playwright's global setup: builds the preview, serves it on a free loopback
 * port and passes its address to the workers as `PREVIEW_URL`. When that
 * variable is already set, the tests use the server that it names.
 */
export default async function startPreviewServer(): Promise<
  (() => Promise<void>) | undefined
> {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dhakir-preview-'));
  const removeOutput = (): Promise<void> =>
    rm(outputDirectory, {recursive: true});
  const config: InlineConfig = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error',
    build: {outDir: outputDirectory, minify: false},
    // A request that a closing page sends past its stub must reach no other API.
    preview: {port: 0, proxy: {}},
  };
  try {
    await build(config);
  } catch (error) {
    await removeOutput();
    throw error;
  }
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    await removeOutput();
  };
}
