import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {LANGUAGES} from '../../src/model/settings/language';
import {test, VIEWPORTS} from '../support/fixtures';
import {createTranslate} from '../support/translate';
import type {Scene} from './scene';

type Viewport = (typeof VIEWPORTS)[390];

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY =
  process.env.OUTPUT_DIRECTORY ?? path.join(__dirname, '../output/screenshots');
const DEFAULT_TIME = '2026-03-12T17:45:00Z';
const MAX_CAPTURE_COUNT = 8;

/**
 * `variableName` holds comma-separated values, in which `*` matches any text.
 * An unset variable selects every value.
 */
function isSelected(variableName: string, value: string | number) {
  const pattern = (process.env[variableName] || '*')
    .replaceAll(',', '|')
    .replaceAll('*', '.*');
  return new RegExp(`^(${pattern})$`).test(String(value));
}

/** Captures until two consecutive images are equal, so transitions have ended. */
async function captureStableImage(page: Page, filePath: string) {
  let previousImage: Buffer | undefined;
  for (let index = 0; index < MAX_CAPTURE_COUNT; index++) {
    await page.waitForTimeout(200);
    const image = await page.screenshot({path: filePath});
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

const scenes = readdirSync(SCENE_DIRECTORY)
  .flatMap((name): Scene[] => require(path.join(SCENE_DIRECTORY, name)).scenes)
  .filter(scene => isSelected('SCENES', scene.name));

const languages = LANGUAGES.filter(code => isSelected('LANGUAGES', code));
const colorSchemes = (['light', 'dark'] as const).filter(name =>
  isSelected('THEMES', name),
);
const viewports = [VIEWPORTS[390], VIEWPORTS[320], VIEWPORTS[820]].filter(
  ({width}) => isSelected('WIDTHS', width),
);

async function resizeWindow(page: Page, {insets, ...size}: Viewport) {
  await page.setViewportSize(size);
  await page.evaluate(([top, bottom]) => {
    document.body.style.setProperty('--inset-top', `${top}px`);
    document.body.style.setProperty('--inset-bottom', `${bottom}px`);
  }, insets.split(','));
}

// Launching takes most of the time, so one launch serves every theme and width.
for (const {name, run, ...sceneOptions} of scenes) {
  for (const language of languages) {
    test(`${name}.${language}`, async ({openApp}) => {
      const page = await openApp({
        time: DEFAULT_TIME,
        deviceScaleFactor: Number(process.env.SCALE ?? 1),
        ...sceneOptions,
        language,
        region: process.env.REGION,
        viewport: viewports[0],
        query: {
          ...sceneOptions.query,
          fontScale: process.env.FONT_SCALE ?? '1',
        },
      });
      await run(page, createTranslate(language, process.env.REGION));

      for (const viewport of viewports) {
        await resizeWindow(page, viewport);
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({colorScheme});
          const fileName = `${name}.${language}.${colorScheme}.${viewport.width}.png`;
          await captureStableImage(page, path.join(OUTPUT_DIRECTORY, fileName));
        }
      }
    });
  }
}
