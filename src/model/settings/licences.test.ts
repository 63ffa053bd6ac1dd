import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../../package.json';
import components from '../../assets/licences/components.json';
import {listLicences} from './licences';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/fonts');

function readText(...segments: string[]) {
  return readFileSync(path.join(...segments), 'utf8');
}

function findComponent(componentName: string) {
  return components.find(({name}) => name === componentName);
}

describe.each(Object.keys(dependencies))('the dependency %s', packageName => {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);

  it('is listed with its declared licence and its copyright notice', () => {
    const {license} = JSON.parse(readText(directory, 'package.json'));
    const copyrightLines = readdirSync(directory)
      .filter(fileName => /^licen[cs]e/i.test(fileName))
      .flatMap(
        fileName =>
          readText(directory, fileName).match(/Copyright (?!License).*\S/g) ??
          [],
      );

    const component = findComponent(packageName);

    expect(component?.licenceId).toBe(license);
    expect(component?.copyright?.split('\n') ?? []).toEqual(
      expect.arrayContaining(copyrightLines),
    );
  });
});

describe('listLicences', () => {
  it('has a licence text for every component', () => {
    const listedComponents = listLicences().flatMap(
      licence => licence.components,
    );

    expect(listedComponents).toHaveLength(components.length);
  });

  it.each(readdirSync(FONT_DIRECTORY).filter(name => name.endsWith('.txt')))(
    'has the copyright notice of %s',
    fileName => {
      const [firstLine] = readText(FONT_DIRECTORY, fileName).split(/\r?\n/);

      expect(components).toContainEqual(
        expect.objectContaining({
          licenceId: 'OFL-1.1',
          copyright: expect.stringContaining(firstLine),
        }),
      );
    },
  );
});
