import {
  type BrowserContext,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import {separatePresses} from './separatePresses';

export const LOCALES = {en: 'en-US', tr: 'tr-TR', ar: 'ar-SA'};

/** `insets` is the safe area, as "top,bottom". */
export const VIEWPORTS = {
  320: {width: 320, height: 568, insets: '20,0'},
  390: {width: 390, height: 844, insets: '47,34'},
  820: {width: 820, height: 1180, insets: '24,20'},
};

export interface AppOptions {
  language?: keyof typeof LOCALES;
  /** ISO 3166 code that replaces the usual region of `language`. */
  region?: string;
  colorScheme?: 'light' | 'dark';
  viewport?: {width: number; height: number; insets?: string};
  deviceScaleFactor?: number;
  /** Opens the in-memory sample history. */
  sample?: boolean;
  /** ISO 8601 time at which the clock starts; it then runs normally. */
  time?: string;
  timeZone?: string;
  /** Keeps the real interval between presses, which a double click needs. */
  hasRealPressTimes?: boolean;
  /** Further parameters of the preview: `account`, `link` or `frame`. */
  query?: Record<string, string>;
}

/** Opens the app in a new browser context, that is, on a new device. */
type OpenApp = (options?: AppOptions) => Promise<Page>;

function createAppUrl({viewport, sample, query}: AppOptions): string {
  const parameters = new URLSearchParams({
    frame: 'none',
    ...(viewport?.insets && {insets: viewport.insets}),
    ...(sample && {sample: 'history'}),
    ...query,
  });
  return `${process.env.PREVIEW_URL}?${parameters}`;
}

/** A test that uses `openApp` fails on any uncaught error in the page. */
export const test = baseTest.extend<{openApp: OpenApp}>({
  openApp: async ({browser}, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provideFixture(
      async ({viewport = VIEWPORTS[390], ...options} = {}) => {
        const context = await browser.newContext({
          locale: new Intl.Locale(LOCALES[options.language ?? 'en'], {
            region: options.region,
          }).toString(),
          colorScheme: options.colorScheme,
          viewport: {width: viewport.width, height: viewport.height},
          deviceScaleFactor: options.deviceScaleFactor,
          timezoneId: options.timeZone ?? 'UTC',
          hasTouch: true,
        });
        contexts.push(context);
        context.on('weberror', webError => {
          const error = webError.error();
          pageErrors.push(error.stack || error.message);
        });
        if (options.time) {
          await context.clock.setSystemTime(options.time);
        }
        if (!options.hasRealPressTimes) {
          await separatePresses(context);
        }
        const page = await context.newPage();
        await page.goto(createAppUrl({...options, viewport}));
        await page.locator('#root > *').first().waitFor({timeout: 60_000});
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export {expect};
