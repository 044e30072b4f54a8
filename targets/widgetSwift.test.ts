// No Swift compiler runs here. These tests parse the sources, and compare them with the app's side.
import swiftLanguage from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';

import identifiers from '../src/widgets/identifiers.json';

registerDynamicLanguage({ swift: swiftLanguage });

const SWIFT_FILE_NAMES = readdirSync('targets/widget').filter((name) => name.endsWith('.swift'));
const TYPESCRIPT_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Double: 'number',
  String: 'string',
};

function parseSwiftFile(fileName: string) {
  return parse('swift', readFileSync(`targets/widget/${fileName}`, 'utf8')).root();
}

function findNodes(root: SgNode, kind: string) {
  return root.findAll({ rule: { kind } });
}

/** The parser recovers from a fault with an ERROR node, or with an empty node for a missing token. */
function listSyntaxErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(listSyntaxErrorLines);
}

/** Returns `Type.field: fieldType` for each field of each declaration. */
function listFields(root: SgNode, declarationKind: string, fieldKind: string) {
  return findNodes(root, declarationKind).flatMap((declaration) =>
    findNodes(declaration, fieldKind).map(
      (field) => `${declaration.field('name')!.text()}.${field.text().replace(/^let /, '')}`,
    ),
  );
}

function listSwiftFields() {
  return listFields(
    parseSwiftFile('WidgetTimeline.swift'),
    'class_declaration',
    'property_declaration',
  );
}

function toTypeScriptField(swiftField: string) {
  return swiftField
    .replace(/\b(Bool|Double|String)\b/, (type) => TYPESCRIPT_TYPES[type]!)
    .replace(/\[(\w+)\]/, '$1[]')
    .replace(/\?$/, ' | null');
}

test.each(SWIFT_FILE_NAMES)('%s has no syntax error', (fileName) => {
  expect(listSyntaxErrorLines(parseSwiftFile(fileName))).toEqual([]);
});

test.each(['struct A { let b: Int', 'let a = f(1'])('the syntax check rejects %j', (source) => {
  expect(listSyntaxErrorLines(parse('swift', source).root())).not.toEqual([]);
});

test("the Swift structs have the timeline's fields and types", () => {
  const typeScriptRoot = parse(
    Lang.TypeScript,
    readFileSync('src/widgets/timeline.ts', 'utf8'),
  ).root();
  const expectedFields = listFields(typeScriptRoot, 'interface_declaration', 'property_signature');
  expect(expectedFields).toContain('WidgetEntry.prayer: WidgetPrayer | null');
  expect(listSwiftFields().map(toTypeScriptField)).toEqual(expectedFields);
});

test.each([
  ['timeline', 'WidgetTimeline'],
  ['colors', 'WidgetColors'],
  ['entry', 'WidgetEntry'],
  ['progress', 'WidgetProgress'],
  ['prayer', 'WidgetPrayer'],
])(
  'the members that the views read from `%s` are exactly the fields of %s',
  (variableName, typeName) => {
    const listMembers = (text: string, owner: string) =>
      new Set(text.match(new RegExp(`(?<=\\b${owner}\\.)\\w+`, 'g')));
    const memberAccesses = SWIFT_FILE_NAMES.flatMap((fileName) =>
      findNodes(parseSwiftFile(fileName), 'navigation_expression').map((node) => node.text()),
    );
    expect(listMembers(memberAccesses.join(), variableName)).toEqual(
      listMembers(listSwiftFields().join(), typeName),
    );
  },
);

test.each(Object.entries(identifiers))('Swift declares %s as %s', (name, value) => {
  expect(parseSwiftFile('TodayWidget.swift').text()).toContain(`static let ${name} = "${value}"`);
});

test('each text that the Swift shows by itself has an Arabic translation', () => {
  const source = SWIFT_FILE_NAMES.map((fileName) => parseSwiftFile(fileName).text()).join();
  const texts = source.match(/(?<=(Text|configurationDisplayName|description)\(")[^"]+/g)!;
  const translation = { localizations: { ar: expect.anything() } };

  expect(JSON.parse(readFileSync('targets/widget/Localizable.xcstrings', 'utf8')).strings).toEqual(
    Object.fromEntries(texts.map((text) => [text, translation])),
  );
});

test('the widget supports two Home Screen and three Lock Screen families', () => {
  const [families] = findNodes(parseSwiftFile('TodayWidget.swift'), 'array_literal');
  expect(families!.text().match(/\w+/g)).toEqual([
    'systemSmall',
    'systemMedium',
    'accessoryCircular',
    'accessoryRectangular',
    'accessoryInline',
  ]);
});
