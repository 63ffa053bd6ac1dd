import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {test, VIEWPORTS} from '../support/fixtures';
import {createTranslate} from '../support/translate';
import type {Scene} from './scene';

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

const variants = (['en', 'tr', 'ar'] as const)
  .flatMap(language =>
    (['light', 'dark'] as const).flatMap(colorScheme =>
      Object.values(VIEWPORTS).map(viewport => ({
        language,
        colorScheme,
        viewport,
      })),
    ),
  )
  .filter(
    ({language, colorScheme, viewport}) =>
      isSelected('LANGUAGES', language) &&
      isSelected('THEMES', colorScheme) &&
      isSelected('WIDTHS', viewport.width),
  );

for (const {name, run, ...sceneOptions} of scenes) {
  for (const variant of variants) {
    const {language, colorScheme, viewport} = variant;
    const title = [name, language, colorScheme, viewport.width].join('.');
    test(title, async ({openApp}) => {
      const page = await openApp({
        time: DEFAULT_TIME,
        deviceScaleFactor: Number(process.env.SCALE ?? 1),
        ...sceneOptions,
        ...variant,
        query: {
          ...sceneOptions.query,
          fontScale: process.env.FONT_SCALE ?? '1',
        },
      });
      await run(page, createTranslate(language));
      await captureStableImage(
        page,
        path.join(OUTPUT_DIRECTORY, `${title}.png`),
      );
    });
  }
}
