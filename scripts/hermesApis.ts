import {Lang, parse} from '@ast-grep/napi';

// What neither Hermes 250829098.0.17 nor React Native 0.86 provides.
const MISSING_GLOBALS = [
  'Atomics',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'SharedArrayBuffer',
  'TextDecoder',
  'WebAssembly',
  'structuredClone',
];
const MISSING_MEMBERS = [
  /^(Iterator|Temporal)\.\w+$/,
  /^(Array\.fromAsync|(Map|Object)\.groupBy|Math\.sumPrecise|RegExp\.escape)$/,
  /^AbortSignal\.(abort|any|timeout)$/,
  /^Uint8Array\.from(Base64|Hex)$/,
  /^Intl\.(DisplayNames|DurationFormat|ListFormat|Locale)$/,
  /^Intl\.(RelativeTimeFormat|Segmenter|supportedValuesOf)$/,
  /\.(getOrInsert|getOrInsertComputed|throwIfAborted|toSorted)$/,
  // Iterator helpers.
  /\.(entries|keys|values)\(\)\.(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/,
];

const MISSING_API_RULE = {
  any: [
    {kind: 'identifier', regex: `^(${MISSING_GLOBALS.join('|')})$`},
    {
      kind: 'member_expression',
      regex: MISSING_MEMBERS.map(({source}) => source).join('|'),
    },
  ],
};

/** Each use is behind a feature test, or in code that the app does not call. */
const REVIEWED_USES: Record<string, string[]> = {
  '@craftzdog/react-native-buffer': ['SharedArrayBuffer'],
  '@formatjs/intl-pluralrules': ['Intl.ListFormat'],
  '@internationalized/date': ['Intl.Locale'],
  buffer: ['SharedArrayBuffer'],
  'get-intrinsic': [
    'Atomics',
    'FinalizationRegistry',
    'Float16Array',
    'SharedArrayBuffer',
  ],
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
  // Its own function, which is not a global.
  'react-native': ['structuredClone'],
  'react-native-quick-crypto': ['SharedArrayBuffer', 'Uint8Array.fromHex'],
  'readable-stream': ['AbortSignal.any'],
  util: ['SharedArrayBuffer'],
};

function isReviewed(sourcePath: string, api: string): boolean {
  const packageName = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(
    sourcePath.replaceAll('\\', '/'),
  )?.[1];
  return REVIEWED_USES[packageName ?? '']?.includes(api) ?? false;
}

/**
 * Returns "<source path>: <API>" for each unreviewed use in `bundle`.
 * `findSourcePath` returns `undefined` for code that Babel generated.
 */
export function findMissingApiUses(
  bundle: string,
  findSourcePath: (line: number, column: number) => string | undefined,
): string[] {
  return parse(Lang.JavaScript, bundle)
    .root()
    .findAll({rule: MISSING_API_RULE})
    .flatMap(node => {
      const {line, column} = node.range().start;
      const sourcePath = findSourcePath(line, column);
      return sourcePath === undefined || isReviewed(sourcePath, node.text())
        ? []
        : [`${sourcePath}: ${node.text()}`];
    });
}
