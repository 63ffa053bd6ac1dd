import {listRowIds, openCollection, openDetail} from '../collectionFlows';
import {createSyncedDevice} from '../historyRecords';
import {launchApp} from '../launchApp';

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
