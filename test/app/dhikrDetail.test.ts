import {findDhikr} from '../../src/model/collection/catalogue';
import {openCollection, openDetail} from '../collectionFlows';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {completeSequence} from '../userFlows';

describe('dhikr detail', () => {
  it('opens the counter with the default target', async () => {
    const app = await openDetail('subhanallah');

    await app.press('Count');

    expect(app.getByText('of 100')).toBeOnTheScreen();
  });

  it('separates today’s count from the total', async () => {
    const app = await openDetail('subhanallah');
    await app.press('Count');
    await app.tap(5);
    await app.returnAt('2027-01-11T09:00:00+03:00');
    await app.tap(2);

    await app.press('Back');

    expect(app.getByLabelText('Today: 2')).toBeOnTheScreen();
    expect(app.getByLabelText('Total: 7')).toBeOnTheScreen();
  });

  it('includes only its own step of a sequence', async () => {
    const app = await launchApp();
    await completeSequence(app);

    await app.pressTestId('tab-collection');
    await app.pressTestId('dhikr-row-allahu-akbar');

    expect(app.getByLabelText('Today: 34')).toBeOnTheScreen();
    expect(app.getByLabelText('Total: 34')).toBeOnTheScreen();
  });

  it('shows a further occasion with its count, virtue and source', async () => {
    const [occasion] = findDhikr('subhanallah')!.furtherOccasions;

    const app = await openDetail('subhanallah');

    expect(app.getByText('After the prayer · 33 times')).toBeOnTheScreen();
    expect(app.getByText(occasion.virtues.en)).toBeOnTheScreen();
    expect(app.getByText('Muslim 596')).toBeOnTheScreen();
  });

  it('names the one prayer that a narration specifies', async () => {
    const app = await openDetail('subhanal-malikil-quddus');

    expect(app.getByText('After Witr')).toBeOnTheScreen();
  });

  it('has no heading "Virtue" where the narration states none', async () => {
    const app = await openDetail('leaving-the-toilet');

    expect(app.queryByText('Virtue')).toBeNull();
    expect(app.getByText('In the narration')).toBeOnTheScreen();
  });

  it('shows both grades of a disputed narration', async () => {
    const app = await openDetail('ma-asbaha-bi-min-nimah');

    for (const text of [
      'Hasan chain',
      'Graded by Ibn Baz',
      'Weak',
      'Graded by al-Albani',
    ]) {
      expect(app.getByText(text)).toBeOnTheScreen();
    }
  });

  it('marks a customary formula, with the objection to it', async () => {
    const app = await openDetail('salat-tafrijiyya');

    expect(app.getByText('Customary formula')).toBeOnTheScreen();
    expect(
      app.getByText('Some scholars object to its wording.'),
    ).toBeOnTheScreen();
  });

  it('labels the summary of a long passage', async () => {
    const app = await openDetail('al-mulk');

    expect(app.getByText('Summary of the meaning')).toBeOnTheScreen();
  });

  it('attributes a Companion’s words', async () => {
    const app = await openDetail('on-hearing-thunder');

    expect(app.getByText('A Companion’s words')).toBeOnTheScreen();
  });

  it('shows the grade and the grader', async () => {
    const app = await openDetail('ya-muqallibal-qulub');

    expect(app.getByText('Sahih')).toBeOnTheScreen();
    expect(app.getByText('Graded by al-Albani')).toBeOnTheScreen();
  });

  it('shows a Qur’an passage in full with the hadith of its virtue', async () => {
    const dhikr = findDhikr('last-two-verses-of-al-baqara')!;

    const app = await openDetail(dhikr.id);

    const [firstVerse, lastVerse] = dhikr.arabic.split('\n');
    expect(app.getByText(`${firstVerse} \u06dd٢٨٥`)).toBeOnTheScreen();
    expect(app.getByText(`${lastVerse} \u06dd٢٨٦`)).toBeOnTheScreen();
    expect(app.getByText('Qur’an 2:285-286')).toBeOnTheScreen();
    expect(app.getByText('Bukhari 5009')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('sends the title, the Arabic, the meaning and the source', async () => {
    const app = await openDetail('subhanallah');

    await app.press('Share');

    expect(app.device.sharedTexts).toEqual([
      `Glory be to Allah\n\n${
        findDhikr('subhanallah')!.arabic
      }\n\nGlory be to Allah.\n\nMuslim 2698 · Sahih`,
    ]);
  });

  it.each([
    [
      'ma-asbaha-bi-min-nimah',
      'Abu Dawud 5073 · Hasan chain (Ibn Baz) · Weak (al-Albani)',
    ],
    [
      'salat-tafrijiyya',
      'Customary formula\nSome scholars object to its wording.',
    ],
    ['al-mulk', 'Summary of the meaning: '],
  ])('keeps the caveat of %s', async (dhikrId, expectedText) => {
    const app = await openDetail(dhikrId);

    await app.press('Share');

    expect(app.device.sharedTexts).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  it('reports a failure', async () => {
    const device = createDevice();
    device.shareText = () => Promise.reject(new Error('No share target'));
    const app = await openCollection(device);
    await app.pressTestId('dhikr-row-subhanallah');

    await app.press('Share');

    expect(app.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});
