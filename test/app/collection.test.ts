import {listRowIds, openCollection, searchRowIds} from '../collectionFlows';
import {createDevice} from '../createDevice';
import {type LaunchedApp} from '../launchApp';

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
