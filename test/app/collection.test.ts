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
  await searchRowIds(app, dhikrId);
  await app.pressTestId(`dhikr-row-${dhikrId}`);
  return app;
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

  it('offers every dhikr again when nothing matches', async () => {
    const app = await openCollection();
    await searchRowIds(app, 'xyzzy');
    expect(app.getByText('No dhikr found')).toBeOnTheScreen();

    await app.press('Show all dhikrs');

    expect(listRowIds(app)).toContain('subhanallah');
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
        'SELECT id, deleted, sync_status FROM favourites',
      ),
    ).toEqual([{id: 'hasbunallah', deleted: 1, sync_status: 'pending'}]);
  });

  it('reports a failed save and stays unmarked', async () => {
    const app = await openDetail('hasbunallah');
    app.device.database.failingWriteCount = 1;

    await app.press('Favourite', 'switch');

    expect(app.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(app.getByRole('switch', {name: 'Favourite'})).not.toBeChecked();
  });

  it('shows a failed read only under the Favourites filter', async () => {
    const app = await launchApp();
    app.device.database.isReadFailing = true;
    await app.pressTestId('tab-collection');
    expect(listRowIds(app)).toContain('subhanallah');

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

  it('shows the grade and the grader', async () => {
    const app = await openDetail('ya-muqallibal-qulub');

    expect(app.getByText('Sahih')).toBeOnTheScreen();
    expect(app.getByText('Graded by al-Albani')).toBeOnTheScreen();
  });

  it('shows a Qur’an passage in full with the hadith of its virtue', async () => {
    const dhikr = findDhikr('last-two-verses-of-al-baqara')!;

    const app = await openDetail(dhikr.id);

    expect(app.getByText(dhikr.arabic).props.numberOfLines).toBeUndefined();
    expect(app.getByText('Qur’an 2:285-286')).toBeOnTheScreen();
    expect(app.getByText('Bukhari 5009')).toBeOnTheScreen();
  });
});
