import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {SourceMap, type SourceMapPayload} from 'node:module';
import path from 'node:path';
import {findMissingApiUses} from './hermesApis';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const FORBIDDEN_SOURCE_PATTERN =
  /^(benchmarks|dev|e2e|scripts|server|test)[\\/]|^src.*\.test\.tsx?$/;
/** Large, and unused by the app, though its dependencies can import them. */
const UNUSED_PACKAGE_PATTERN =
  /node_modules[\\/](moment[\\/]|zod[\\/].*locales[\\/](?!en\.))/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, {cwd: ROOT_DIRECTORY, stdio: 'inherit'});
}

function findHermesc(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  return require.resolve(`hermes-compiler/hermesc/${relativePath}`);
}

function assertOnlyAppSources(bundlePath: string, sources: string[]): void {
  const forbiddenSources = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(
      source =>
        FORBIDDEN_SOURCE_PATTERN.test(source) ||
        UNUSED_PACKAGE_PATTERN.test(source),
    );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development files or unused packages: ${forbiddenSources.join(
        ', ',
      )}`,
    );
  }
}

function assertOnlyHermesApis(bundlePath: string, sourceMap: SourceMap): void {
  const uses = findMissingApiUses(
    readFileSync(bundlePath, 'utf8'),
    (line, column) => {
      const entry = sourceMap.findEntry(line, column);
      return 'originalSource' in entry ? entry.originalSource : undefined;
    },
  );
  if (uses.length > 0) {
    throw new Error(
      `${bundlePath} uses APIs that Hermes lacks:\n${uses.join('\n')}`,
    );
  }
}

/** Returns the path of the Hermes bytecode. */
function buildBundle(platform: 'ios' | 'android'): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  // The flags match those of React Native's Xcode and Gradle release builds.
  runCommand(process.execPath, [
    path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap: SourceMapPayload = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  assertOnlyAppSources(bundlePath, sourceMap.sources);
  assertOnlyHermesApis(bundlePath, new SourceMap(sourceMap));
  runCommand(findHermesc(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android'] as const) {
  const byteCount = statSync(buildBundle(platform)).size;
  console.log(
    `${platform}: ${byteCount.toLocaleString('en')} bytes of Hermes bytecode`,
  );
}
