import swift from '@ast-grep/lang-swift';
import {Lang, parse, registerDynamicLanguage} from '@ast-grep/napi';
import type {SgNode} from '@ast-grep/napi';
import {listIosFiles, readFile} from './projectFiles';

registerDynamicLanguage({swift});

const JSON_TYPES: Record<string, string> = {
  String: 'string',
  Int: 'number',
  'Int?': 'number',
  Double: 'number',
  Bool: 'boolean',
  '[WidgetEntry]': 'WidgetEntry[]',
};

/** The parser marks a missing token with an empty node. */
function listSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`line ${node.range().start.line + 1}: ${node.kind()}`];
  }
  return node.children().flatMap(listSyntaxErrors);
}

/** Returns a `[name, type]` pair for each node of kind `fieldKind`. */
function readFields(declaration: SgNode | null, fieldKind: string) {
  const fields = declaration?.findAll({rule: {kind: fieldKind}}) ?? [];
  return fields.map(field => field.text().replace(/^let /, '').split(': '));
}

function readSwiftFields(filePath: string, typeName: string) {
  const struct = parse('swift', readFile(filePath))
    .root()
    .find({rule: {kind: 'class_declaration', regex: `^struct ${typeName}:`}});
  return readFields(struct, 'property_declaration').map(([name, type]) => [
    name,
    JSON_TYPES[type],
  ]);
}

function readTypeScriptFields(filePath: string, typeName: string) {
  const declaration = parse(Lang.TypeScript, readFile(filePath))
    .root()
    .find({
      rule: {kind: 'interface_declaration', regex: `^interface ${typeName} `},
    });
  return readFields(declaration, 'property_signature');
}

describe('Swift syntax', () => {
  it.each(listIosFiles(/\.swift$/))('%s parses', filePath => {
    const root = parse('swift', readFile(filePath)).root();

    expect(listSyntaxErrors(root)).toEqual([]);
  });

  it('detects an unclosed brace', () => {
    const root = parse('swift', 'struct A { func b() { }').root();

    expect(listSyntaxErrors(root)).not.toEqual([]);
  });
});

describe('Swift decoders', () => {
  it.each([
    ['WidgetSnapshot', 'widgetSnapshot.ts', 'WidgetSnapshot.swift'],
    ['WidgetEntry', 'widgetSnapshot.ts', 'WidgetSnapshot.swift'],
    [
      'LiveActivityContent',
      'liveActivityContent.ts',
      'LiveActivityContent.swift',
    ],
  ])(
    '%s has the keys and types of the TypeScript interface',
    (typeName, modelFile, swiftFile) => {
      const expected = readTypeScriptFields(
        `src/model/widget/${modelFile}`,
        typeName,
      );

      const actual = readSwiftFields(`ios/Shared/${swiftFile}`, typeName);

      expect(expected).not.toEqual([]);
      expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
    },
  );
});
