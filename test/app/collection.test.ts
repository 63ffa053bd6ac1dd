import {fireEvent} from '@testing-library/react-native';
import {findDhikr} from '../../src/model/collection/catalogue';
import {createDevice} from '../createDevice';
import {createSyncedDevice} from '../historyRecords';
import {launchApp, actAndFlush, type LaunchedApp} from '../launchApp';
import {completeSequence} from '../userFlows';

async function openCollection(device = createDevice()) {
  const app = await launchApp(device);
  await app.pressTestId('tab-collection');
  return app;
}

function listRowIds(app: LaunchedApp) {
  return app
    .queryAllByTestId(/^dhikr-row-/)
    .map(row => row.props.testID.replace('dhikr-row-', ''));
}

async function searchRowIds(app: LaunchedApp, query: string) {
  await actAndFlush(() =>
    fireEvent.changeText(app.getByTestId('search-input'), query),
  );
  return listRowIds(app);
}

async function openDetail(dhikrId: string) {
  const app = await openCollection();
  await searchRowIds(app, findDhikr(dhikrId)!.titles.en);
  await app.pressTestId(`dhikr-row-${dhikrId}`);
  return app;
}

async function openCategory(app: LaunchedApp, groupId: string, title: string) {
  await app.pressTestId(`group-${groupId}`);
  await app.press(title, 'radio');
}

async function countAfterPrayerTasbih(app: LaunchedApp) {
  await openCategory(app, 'prayer', 'After the prayer');
  await app.pressTestId('dhikr-row-subhanallah-after-prayer');
  await app.press('Count');
}

async function returnToCollection(app: LaunchedApp, screenCount: number) {
  for (let index = 0; index < screenCount; index++) {
    await app.press('Back');
  }
}

async function countSubhanallah(app: LaunchedApp) {
  await app.pressTestId('dhikr-row-subhanallah');
  await app.press('Count');
}

async function setTarget(app: LaunchedApp, target: string) {
  await app.press('Target');
  await app.press(target, 'radio');
  await app.press('Save');
}

describe('search', () => {
  it('gives the same results for each Turkish spelling', async () => {
    const app = await openCollection(createDevice({languageTags: ['tr-TR']}));

    const expectedIds = await searchRowIds(app, 'istiğfar');

    expect(expectedIds).toContain('sayyid-al-istighfar');
    expect(await searchRowIds(app, 'İSTİĞFAR')).toEqual(expectedIds);
    expect(await searchRowIds(app, 'istigfar')).toEqual(expectedIds);
  });

  it.each([
    ['سبحان الله', 'subhanallah'],
    ['استغفر', 'astaghfirullah'],
  ])('matches the vowelled text for %s', async (query, expectedId) => {
    const app = await openCollection();

    const ids = await searchRowIds(app, query);

    expect(ids[0]).toBe(expectedId);
    expect(ids).not.toContain('allahu-akbar');
  });

  it('replaces the groups and the filter with the results', async () => {
    const app = await openCollection();
    await app.press('Favourites', 'radio');

    const [firstId] = await searchRowIds(app, 'istikhara');

    expect(firstId).toBe('istikhara');
    expect(app.queryByTestId('group-prayer')).toBeNull();
  });

  it('opens the occasion that the query names', async () => {
    const app = await openCollection();
    await searchRowIds(app, 'rooster');

    await app.press('Hearing a rooster');

    expect(app.getByText('Animal sounds')).toBeOnTheScreen();
  });

  it('says so when nothing matches', async () => {
    const app = await openCollection();
    await searchRowIds(app, 'xyzzy');

    expect(app.getByText('No dhikr found')).toBeOnTheScreen();
  });

  it('offers every dhikr again when nothing matches', async () => {
    const app = await openCollection();
    await searchRowIds(app, 'xyzzy');

    await app.press('Show all dhikrs');

    expect(listRowIds(app)).toContain('subhanallah');
  });
});

describe('a group', () => {
  it('lists its dhikrs under their occasions', async () => {
    const app = await openCollection();

    await app.pressTestId('group-nature');

    expect(
      app.getByRole('heading', {name: 'Wind and thunder'}),
    ).toBeOnTheScreen();
    expect(listRowIds(app).slice(0, 4)).toEqual([
      'when-the-wind-blows',
      'khayri-hadhihir-rih',
      'on-hearing-thunder',
      'allahummasqina-ghaythan',
    ]);
  });

  it('narrows to one occasion', async () => {
    const app = await openCollection();

    await openCategory(app, 'family-and-people', 'Sneezing');

    expect(listRowIds(app)).toEqual([
      'alhamdulillah-on-sneezing',
      'yarhamukallah',
      'yahdikumullah',
    ]);
  });

  it('renders only the first rows of a long list', async () => {
    const app = await openCollection();

    await app.pressTestId('group-supplications');

    expect(listRowIds(app).length).toBeLessThanOrEqual(10);
  });
});

describe('counting from an occasion', () => {
  it('has the count of the occasion as its target', async () => {
    const app = await openCollection();

    await countAfterPrayerTasbih(app);

    expect(app.getByText('of 33')).toBeOnTheScreen();
  });

  it('leaves the default target to the next visit', async () => {
    const app = await openCollection();
    await countAfterPrayerTasbih(app);
    await app.tap(2);
    await returnToCollection(app, 3);

    await countSubhanallah(app);

    expect(app.getByText('of 100')).toBeOnTheScreen();
  });

  it('keeps the target that the user stored', async () => {
    const app = await openCollection();
    await countSubhanallah(app);
    await setTarget(app, '1,000');
    await returnToCollection(app, 2);
    await countAfterPrayerTasbih(app);
    expect(app.getByText('of 33')).toBeOnTheScreen();
    await app.tap(2);
    await returnToCollection(app, 3);

    await countSubhanallah(app);

    expect(app.getByText('of 1,000')).toBeOnTheScreen();
  });

  it('gives way to a target that the user sets', async () => {
    const app = await openCollection();
    await countAfterPrayerTasbih(app);

    await setTarget(app, '1,000');

    expect(app.getByText('of 1,000')).toBeOnTheScreen();
  });
});

describe('the 99 Names', () => {
  async function openNames() {
    const app = await openCollection();
    await app.press('The 99 Names');
    return app;
  }

  it('says that the virtue is sahih and the list is weak', async () => {
    const app = await openNames();

    expect(
      app.getByText(/virtue of the Names is sahih.*graded weak/),
    ).toBeOnTheScreen();
  });

  it('cites the list and the virtue', async () => {
    const app = await openNames();

    await app.press('Virtue and source');

    expect(app.getByText('Tirmidhi 3507')).toBeOnTheScreen();
    expect(app.getByText('Bukhari 2736')).toBeOnTheScreen();
  });

  it.each([
    ['Al-Mudhill', 'al-Mu‘izz'],
    ['Al-Muntaqim', 'al-‘Afuww'],
    ['Al-Mani', 'al-Mu‘ti'],
    ['Ad-Darr', 'an-Nafi‘'],
  ])('says that %s is said only with %s', async (name, opposite) => {
    const app = await openCollection();
    await searchRowIds(app, name);

    await app.pressTestId(`dhikr-row-name-${name.toLowerCase()}`);

    expect(
      app.getByText(
        new RegExp(`only with its opposite, ${opposite}.*graded weak`),
      ),
    ).toBeOnTheScreen();
  });

  it('counts a Name', async () => {
    const app = await openNames();
    await app.press('Ar-Rahman, The All-Merciful');
    await app.press('Count');

    await app.tap(3);
    await app.press('Back');

    expect(app.getByLabelText('Total: 3')).toBeOnTheScreen();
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

describe('favourites', () => {
  it('explains how to add the first one', async () => {
    const app = await openCollection();

    await app.press('Favourites', 'radio');

    expect(app.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('ignores a favourite from a later release', async () => {
    const app = await openCollection(
      await createSyncedDevice([
        {
          type: 'favourite',
          id: 'later-dhikr',
          updatedAt: 1,
          deleted: false,
          data: {createdAt: 1},
        },
      ]),
    );

    await app.press('Favourites', 'radio');

    expect(app.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('marks the row after going back', async () => {
    const app = await openDetail('hasbunallah');

    await app.press('Favourite', 'switch');
    await app.press('Back');

    expect(
      app.getByRole('button', {name: 'Allah is enough for us, Favourite'}),
    ).toBeOnTheScreen();
  });

  it('lists a favourite after a relaunch', async () => {
    const firstLaunch = await openDetail('hasbunallah');
    await firstLaunch.press('Favourite', 'switch');

    const app = await firstLaunch.relaunch();
    await app.pressTestId('tab-collection');
    await app.press('Favourites', 'radio');

    expect(listRowIds(app)).toEqual(['hasbunallah']);
  });

  it('stores a removal as a pending soft delete', async () => {
    const app = await openDetail('hasbunallah');
    await app.press('Favourite', 'switch');

    await app.press('Favourite', 'switch');

    expect(app.getByRole('switch', {name: 'Favourite'})).not.toBeChecked();
    expect(
      app.device.database.selectRows(
        "SELECT deleted, sync_status FROM json_records WHERE id = 'favourite/hasbunallah'",
      ),
    ).toEqual([{deleted: 1, sync_status: 'pending'}]);
  });

  async function launchAfterFailedSave() {
    const app = await openDetail('hasbunallah');
    app.device.database.failingWriteCount = 1;
    await app.press('Favourite', 'switch');
    return app;
  }

  it('reports a failed save', async () => {
    const app = await launchAfterFailedSave();

    expect(app.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('stays unmarked after a failed save', async () => {
    const app = await launchAfterFailedSave();

    expect(app.getByRole('switch', {name: 'Favourite'})).not.toBeChecked();
  });

  async function launchWithFailingReads() {
    const app = await launchApp();
    app.device.database.isReadFailing = true;
    await app.pressTestId('tab-collection');
    return app;
  }

  it('lists the catalogue when a read fails', async () => {
    const app = await launchWithFailingReads();

    expect(listRowIds(app)).toContain('subhanallah');
  });

  it('shows a failed read under the Favourites filter', async () => {
    const app = await launchWithFailingReads();

    await app.press('Favourites', 'radio');

    expect(app.getByText('This could not be loaded')).toBeOnTheScreen();
  });
});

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
