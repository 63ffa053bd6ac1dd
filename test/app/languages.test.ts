import {createI18n} from '../../src/i18n/createI18n';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {chooseLanguage} from '../userFlows';

const ARABIC_INDIC_DIGIT = /[٠-٩]/;

function launchInLocale(languageTag: string) {
  const region = languageTag.split('-')[1];
  return launchApp(createDevice({languageTags: [languageTag], region}));
}

async function launchCounter(languageTag: string) {
  const app = await launchInLocale(languageTag);
  await app.pressTestId('shortcut-general-counter');
  return app;
}

describe('regional digits', () => {
  it.each([
    ['ar-MA', '100'],
    ['ar-DZ', '100'],
    ['ar-TN', '100'],
    ['ar-SA', '١٠٠'],
  ])('shows a count on an %s device as %s', async (languageTag, expected) => {
    const app = await launchCounter(languageTag);

    await app.tap(100);

    expect(app.getByTestId('count-value')).toHaveTextContent(expected);
  });

  it.each(['home', 'collection', 'history', 'settings'])(
    'leaves no Arabic-Indic digit on the %s tab in Morocco',
    async tabName => {
      const app = await launchCounter('ar-MA');
      await app.tap(3);
      await app.press('رجوع');

      await app.pressTestId(`tab-${tabName}`);

      expect(app.queryAllByText(ARABIC_INDIC_DIGIT)).toHaveLength(0);
    },
  );

  it('follows the region when Arabic is not the language of the device', async () => {
    const app = await launchInLocale('fr-TN');

    await chooseLanguage(app, 'العربية');

    expect(app.getByRole('button', {name: /100/})).toBeOnTheScreen();
  });

  it('applies to the widgets', async () => {
    const app = await launchCounter('ar-MA');

    await app.tap(7);

    expect(app.device.widgetStore.snapshot.entries[0]).toMatchObject({
      totalText: '7',
      goalText: 'من 100',
      statusText: 'بقي 93',
    });
  });

  it('applies to the Live Activity', async () => {
    const app = await launchCounter('ar-MA');

    await app.tap();

    expect(app.device.liveActivity.getLastCall().content).toMatchObject({
      countText: '1',
      subtitle: 'ذاكر، اليوم 1 من 100',
    });
  });

  it('applies to notices', async () => {
    const app = await launchInLocale('ar-MA');
    await app.pressTestId('tab-settings');

    await app.press(/^التذكير اليومي/, 'switch');

    expect(app.device.notifier.notices[0].body).toContain('100');
  });
});

it('spells out the zero of a new counter in Arabic', async () => {
  const app = await launchCounter('ar-SA');

  expect(app.getByTestId('count-value')).toHaveTextContent('صفر');
});

describe.each([
  ['en-GB', '1,000', '0'],
  ['tr-TR', '1.000', '0'],
  ['ar-SA', '١٬٠٠٠', '٠'],
])('a preset in %s', (languageTag, presetTitle, zeroDigit) => {
  const {t} = createI18n(languageTag.slice(0, 2));

  /** Returns the goal that is stored after `editText` changes the preset. */
  async function saveEditedPreset(editText: (text: string) => string) {
    const app = await launchInLocale(languageTag);
    await app.pressTestId('tab-settings');
    await app.press(new RegExp(`^${t('settings.dailyGoal')}`));
    await app.press(presetTitle, 'radio');
    const label = t('settings.goalLabel');
    await app.typeText(label, editText(app.getByLabelText(label).props.value));
    await app.press(t('common.save'));
    return app.device.widgetStore.snapshot.entries[0].goal;
  }

  it('becomes 10,000 with another zero', async () => {
    expect(await saveEditedPreset(text => text + zeroDigit)).toBe(10_000);
  });

  it('becomes 100 without its last zero', async () => {
    expect(await saveEditedPreset(text => text.slice(0, -1))).toBe(100);
  });
});

describe.each([
  ['ar-SA', '100 Salawat!', 'ltr'],
  ['en-GB', '١٠٠ صلاة!', 'rtl'],
])('in %s, the name "%s"', (languageTag, label, direction) => {
  const {t} = createI18n(languageTag.slice(0, 2));
  const isolatedLabel = `\u2068${label}\u2069`;

  async function typeLabel() {
    const app = await launchCounter(languageTag);
    await app.press(t('counter.counters'));
    await app.press(t('counter.named.add'));
    await app.typeText(t('counter.named.label'), label);
    return app;
  }

  async function countUnderLabel() {
    const app = await typeLabel();
    await app.press(t('counter.named.start'));
    await app.tap();
    return app;
  }

  it(`is typed ${direction}`, async () => {
    const app = await typeLabel();

    expect(app.getByDisplayValue(label)).toHaveStyle({
      writingDirection: direction,
    });
  });

  it('is stored as typed', async () => {
    const {device} = await countUnderLabel();

    expect(
      device.database.selectValue('SELECT label FROM counter_sessions'),
    ).toBe(label);
  });

  it('is isolated in the title', async () => {
    const app = await countUnderLabel();

    expect(app.getByRole('heading', {name: isolatedLabel})).toBeOnTheScreen();
  });

  it('is isolated in the list of counters', async () => {
    const app = await countUnderLabel();

    await app.press(t('counter.counters'));

    expect(
      app.getByRole('radio', {name: new RegExp(isolatedLabel)}),
    ).toBeOnTheScreen();
  });

  it('is isolated on Home', async () => {
    const app = await countUnderLabel();

    await app.press(t('common.back'));

    expect(app.getByText(isolatedLabel)).toBeOnTheScreen();
  });

  it('is isolated in the Live Activity', async () => {
    const {device} = await countUnderLabel();

    expect(device.liveActivity.getLastCall().content.title).toBe(isolatedLabel);
  });

  it.each([label, isolatedLabel])('is isolated once in a message', title => {
    const message = t('history.deletion.label', {title, value: 1});

    expect(message.match(/\u2068.*\u2069/)[0]).toBe(isolatedLabel);
  });
});
