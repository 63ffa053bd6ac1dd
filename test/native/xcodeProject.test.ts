import {parse} from '@bacons/xcode/json';
import path from 'node:path';
import {
  isExistingPath,
  listCaptures,
  listFiles,
  listIosFiles,
  readFile,
} from './projectFiles';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string>;
}

const projectText = readFile('ios/Dhakir.xcodeproj/project.pbxproj');
const objects = parse(projectText).objects as Record<string, ProjectObject>;

function listIds(isa: string) {
  return Object.keys(objects).filter(id => objects[id].isa === isa);
}

function resolvePath(id: string): string {
  const parentId = Object.keys(objects).find(candidateId =>
    objects[candidateId].children?.includes(id),
  );
  const directory = parentId ? resolvePath(parentId) : 'ios';
  return path.join(directory, objects[id].path ?? '');
}

/** A localized file is a variant group, which stands for its children. */
function listPhaseFiles(targetName: string, phaseIsa: string) {
  const target = listIds('PBXNativeTarget')
    .map(id => objects[id])
    .find(({name}) => name === targetName)!;
  return target
    .buildPhases!.filter(id => objects[id].isa === phaseIsa)
    .flatMap(id => objects[id].files!)
    .map(id => objects[id].fileRef!)
    .flatMap(id => objects[id].children ?? [id])
    .map(resolvePath)
    .sort();
}

function listBuildSettings(name: string) {
  return listIds('XCBuildConfiguration')
    .map(id => objects[id])
    .filter(({buildSettings}) => buildSettings![name] !== undefined)
    .map(configuration => [
      configuration.name,
      configuration.buildSettings![name],
    ]);
}

function listRegisteredFonts(targetName: string) {
  const infoPlist = readFile(`ios/${targetName}/Info.plist`);
  return listCaptures(infoPlist, /<string>(.+\.ttf)<\/string>/g);
}

function listBundledFonts(targetName: string) {
  return listPhaseFiles(targetName, 'PBXResourcesBuildPhase')
    .filter(filePath => filePath.endsWith('.ttf'))
    .map(filePath => path.basename(filePath));
}

describe('Xcode project', () => {
  it('defines every object that it or its scheme refers to', () => {
    const scheme = readFile(
      'ios/Dhakir.xcodeproj/xcshareddata/xcschemes/Dhakir.xcscheme',
    );

    const ids = listCaptures(projectText + scheme, /\b([0-9A-F]{24})\b/g);

    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  it('resolves every file reference to a file on disk', () => {
    const filePaths = listIds('PBXFileReference')
      .filter(id => objects[id].sourceTree !== 'BUILT_PRODUCTS_DIR')
      .map(resolvePath)
      // `pod install` writes these.
      .filter(filePath => !filePath.startsWith('ios/Pods/'));

    expect(filePaths).toContain('ios/Dhakir/AppDelegate.swift');
    expect(filePaths.filter(filePath => !isExistingPath(filePath))).toEqual([]);
  });

  it.each(['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'])(
    'points %s at a file in both configurations of both targets',
    name => {
      const existing = listBuildSettings(name).filter(([, filePath]) =>
        isExistingPath(`ios/${filePath}`),
      );

      expect(existing).toHaveLength(4);
    },
  );

  it('embeds the widget extension in the app', () => {
    expect(listPhaseFiles('Dhakir', 'PBXCopyFilesBuildPhase')).toEqual([
      'ios/DhakirWidgets.appex',
    ]);
  });

  it('gives a release build no local API address', () => {
    const settings = listBuildSettings('DHAKIR_API_BASE_URL');

    expect(Object.fromEntries(settings).Release).not.toContain('localhost');
  });

  it('bundles every font of the app', () => {
    const fontPaths = listFiles('src/assets/fonts', /\.ttf$/);

    expect(listPhaseFiles('Dhakir', 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(fontPaths),
    );
  });

  it('bundles a sound for every cue', () => {
    expect(listPhaseFiles('Dhakir', 'PBXResourcesBuildPhase')).toContain(
      'src/assets/sounds',
    );
    expect(
      listFiles('src/assets/sounds', /\.wav$/).map(
        filePath => path.parse(filePath).name,
      ),
    ).toEqual(['completion', 'goal', 'step', 'tap', 'undo']);
  });

  it('defines each app setting of Info.plist in both configurations', () => {
    const names = listCaptures(
      readFile('ios/Dhakir/Info.plist'),
      /\$\((DHAKIR_\w+)\)/g,
    );

    expect(names.map(name => [name, listBuildSettings(name).length])).toEqual([
      ['DHAKIR_API_BASE_URL', 2],
      ['DHAKIR_PRIVACY_POLICY_URL', 2],
    ]);
  });

  it('has the purpose strings that the geolocation library requires', () => {
    expect(
      listCaptures(
        readFile('ios/Dhakir/Info.plist'),
        /(NS\w+UsageDescription)/g,
      ),
    ).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each(['en', 'tr', 'ar'])('has each purpose string in %s', language => {
    const pattern = /(NS\w+UsageDescription)/g;

    const strings = readFile(`ios/Dhakir/${language}.lproj/InfoPlist.strings`);

    expect(listCaptures(strings, pattern)).toEqual(
      listCaptures(readFile('ios/Dhakir/Info.plist'), pattern),
    );
  });

  it('registers the fonts of the app and the icon font of its pod', () => {
    expect(listRegisteredFonts('Dhakir')).toEqual(
      [...listBundledFonts('Dhakir'), 'MaterialDesignIcons.ttf'].sort(),
    );
  });

  it('registers the fonts of the widget extension', () => {
    expect(listRegisteredFonts('DhakirWidgets')).toEqual(
      listBundledFonts('DhakirWidgets'),
    );
  });

  it.each(['en', 'tr', 'ar'])('has each widget text in %s', language => {
    const swiftSource = listIosFiles(/\.swift$/)
      .map(readFile)
      .join('');
    const usedKeys = listCaptures(swiftSource, /Text\("([^"]+)"\)/g);

    const strings = readFile(
      `ios/DhakirWidgets/${language}.lproj/Localizable.strings`,
    );

    expect(listCaptures(strings, /^"(.+)" = ".+";$/gm)).toEqual([
      ...new Set(usedKeys),
    ]);
  });
});

describe.each(['Dhakir', 'DhakirWidgets'])('%s target', targetName => {
  it('compiles its own sources and the shared ones', () => {
    const expected = [`ios/${targetName}`, 'ios/Shared'].flatMap(directory =>
      listFiles(directory, /\.(swift|mm)$/),
    );

    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      expected,
    );
  });

  it('bundles its assets, translations and privacy manifest', () => {
    const expected = listFiles(
      `ios/${targetName}`,
      /\.(xcassets|strings|xcprivacy)$/,
    );

    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(expected),
    );
  });

  it('is entitled to the app group that holds the snapshot', () => {
    const [appGroup] = listCaptures(
      readFile('ios/Shared/SnapshotStore.swift'),
      /suiteName: "(.+)"/g,
    );

    expect(readFile(`ios/${targetName}/${targetName}.entitlements`)).toContain(
      `<string>${appGroup}</string>`,
    );
  });
});
