import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {listCaptures, readFile, ROOT_DIRECTORY} from './projectFiles';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));

function readGeneratedFile(fileName: string): string {
  const filePath = fs
    .readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'})
    .find(candidate => candidate.endsWith(fileName));
  return fs.readFileSync(path.join(outputDirectory, filePath!), 'utf8');
}

/** Returns the Objective-C instance method signatures, without line breaks. */
function listSignatures(source: string): string[] {
  return listCaptures(source, /^(- [^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

beforeAll(() => {
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      ...['--path', ROOT_DIRECTORY],
      ...['--targetPlatform', 'all'],
      ...['--outputPath', outputDirectory],
    ],
    {stdio: 'pipe'},
  );
}, 180_000);

afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));

describe('TurboModule specs', () => {
  it.each(Object.entries(codegenConfig.ios.modulesProvider))(
    'the generated protocol of %s is implemented by %s',
    (moduleName, className) => {
      const [protocol] = listCaptures(
        readGeneratedFile('DhakirSpec/DhakirSpec.h'),
        new RegExp(`@protocol ${moduleName}Spec (.+?)@end`, 'gs'),
      );
      const expected = listSignatures(protocol);

      const source = readFile(`ios/Dhakir/Modules/${className}.mm`);

      expect(expected).not.toEqual([]);
      expect(listSignatures(source)).toEqual(expect.arrayContaining(expected));
    },
  );

  it('the generated Java class of NativeAppSupport is implemented in Kotlin', () => {
    const expected = listCaptures(
      readGeneratedFile('NativeAppSupportSpec.java'),
      /public abstract \w+ (\w+)\(/g,
    );

    const source = readFile(
      'android/app/src/main/java/app/dhakir/AppSupportModule.kt',
    );

    expect(expected).not.toEqual([]);
    expect(listCaptures(source, /override fun (\w+)\(/g)).toEqual(
      expect.arrayContaining(expected),
    );
  });
});
