import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { REPORT_ID } from '@wristwand/hid';
import ts from 'typescript';

import { consumerReport, keyboardReport, mouseReport } from '../../packages/hid/src/reports';
import { APP, linkedProjects, readAll, readText } from './tools';

const projects = linkedProjects();
const mainOf = (folder: string) => join(APP, 'modules', folder, 'android/src/main');
const kotlinOf = (folder: string) => readAll(mainOf(folder), '.kt').join('\n');
const captures = (text: string, pattern: RegExp) => Array.from(text.matchAll(pattern), ([, first = '']) => first);

/** The parameter types that Expo converts each of TypeScript's to. */
function kotlinType(type: string): string | undefined {
  if (/^Record<.+, string>$/s.test(type)) return 'Map<String, String>';
  return { string: 'String', boolean: 'Boolean', number: 'Int', Uint8Array: 'ByteArray' }[type];
}

function membersOf(type: ts.TypeNode | undefined): [name: string, type: ts.TypeNode | undefined][] {
  const members = type && ts.isTypeLiteralNode(type) ? type.members.filter(ts.isPropertySignature) : [];
  return members.map((member) => [member.name.getText(), member.type]);
}

describe.each([
  ['hid-device', 'HidDevice'],
  ['watch', 'Watch'],
])('the %s module', (folder, moduleName) => {
  const kotlin = kotlinOf(folder);
  const binding = ts.createSourceFile(
    'index.ts',
    readText(APP, 'modules', folder, 'index.ts'),
    ts.ScriptTarget.Latest,
    true,
  );
  const classFile = (name: string) => join(mainOf(folder), 'java', `${name.replaceAll('.', '/')}.kt`);

  function declared(suffix: 'Functions' | 'Events') {
    const alias = binding.statements
      .filter(ts.isTypeAliasDeclaration)
      .find(({ name }) => name.text === `${moduleName}Module${suffix}`);
    if (!alias) throw new Error(`${folder}/index.ts has no ${moduleName}Module${suffix}`);
    return membersOf(alias.type);
  }

  test('is autolinked, under the name that TypeScript asks for', () => {
    const linked = projects.find(({ sourceDir }) => sourceDir === join(APP, 'modules', folder, 'android'))?.modules ?? [];
    const names = linked.flatMap(({ classifier }) => captures(readText(classFile(classifier)), /\bName\("(\w+)"\)/g));
    expect(names).toEqual([moduleName]);
    expect(captures(binding.text, /requireOptionalNativeModule<\w+>\('(\w+)'\)/g)).toEqual([moduleName]);
  });

  test('declares the functions that TypeScript calls, with the same parameters', () => {
    const inKotlin = Array.from(
      kotlin.matchAll(/\bFunction\("(\w+)"\) \{(?: (.+?) ->)?/g),
      ([, name, list = '']) => `${name}(${list})`,
    );
    const inTypeScript = declared('Functions').map(([name, type]) => {
      const parameters = type && ts.isFunctionTypeNode(type) ? type.parameters : [];
      const list = parameters.map(
        (parameter) => `${parameter.name.getText()}: ${kotlinType(parameter.type?.getText() ?? '')}`,
      );
      return `${name}(${list.join(', ')})`;
    });
    expect(new Set(inKotlin)).toEqual(new Set(inTypeScript));
  });

  test('lists the events that TypeScript hears, since sending an unlisted one throws', () => {
    const listed = captures(kotlin, /\bEvents\(([^)]*)\)/g).flatMap((list) => captures(list, /"(\w+)"/g));
    expect(new Set(listed)).toEqual(new Set(declared('Events').map(([name]) => name)));
  });

  test('sends each of them, with the fields that TypeScript reads', () => {
    const sent = Array.from(
      kotlin.matchAll(/\bemit\("(\w+)", (.+)/g),
      ([, name, body = '']) => `${name}: ${captures(body, /"(\w+)" to /g)}`,
    );
    const heard = declared('Events').map(([name, type]) => `${name}: ${membersOf(type).map(([field]) => field)}`);
    expect(new Set(sent)).toEqual(new Set(heard));
  });

  test('has no function or event that the adapters leave unused', () => {
    const adapters = readAll(join(APP, 'platform'), '.ts').join('\n');
    const uses = [
      ...declared('Functions').map(([name]) => `.${name}(`),
      ...declared('Events').map(([name]) => `addListener('${name}'`),
    ];
    expect(uses.filter((use) => !adapters.includes(use))).toEqual([]);
  });
});

test('the foreground service is declared with its type, and has its icons', () => {
  const main = mainOf('watch');
  const [service = ''] = captures(readText(main, 'AndroidManifest.xml'), /<service([^>]+)>/g);
  expect(service).toContain('android:name="app.wristwand.watch.LinkService"');
  expect(service).toContain('android:foregroundServiceType="connectedDevice"');
  expect(service).toContain('android:exported="false"');
  const icons = new Set(captures(readText(main, 'java/app/wristwand/watch/LinkService.kt'), /R\.drawable\.(\w+)/g));
  expect([...icons].map((icon) => existsSync(join(main, 'res/drawable', `${icon}.xml`)))).toEqual([true, true]);
});

test("Kotlin answers a host's requests with the descriptor's report IDs and sizes", () => {
  const constants = Array.from(kotlinOf('hid-device').matchAll(/const val (\w+) = (\d+)$/gm), ([, name, value]) => [
    name,
    Number(value),
  ]);
  expect(Object.fromEntries(constants)).toMatchObject({
    MOUSE_ID: REPORT_ID.mouse,
    MOUSE_BYTES: mouseReport(0, 0, 0, 0).length,
    KEYBOARD_ID: REPORT_ID.keyboard,
    KEYBOARD_BYTES: keyboardReport(0, []).length,
    CONSUMER_ID: REPORT_ID.consumer,
    CONSUMER_BYTES: consumerReport(0).length,
  });
});
