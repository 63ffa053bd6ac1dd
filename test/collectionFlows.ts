import {fireEvent} from '@testing-library/react-native';
import {findDhikr} from '../src/model/collection/catalogue';
import {createDevice} from './createDevice';
import {launchApp, actAndFlush, type LaunchedApp} from './launchApp';

// Apart from the search, these flows use the English interface.

export async function openCollection(device = createDevice()) {
  const app = await launchApp(device);
  await app.pressTestId('tab-collection');
  return app;
}

export function listRowIds(app: LaunchedApp) {
  return app
    .queryAllByTestId(/^dhikr-row-/)
    .map(row => row.props.testID.replace('dhikr-row-', ''));
}

export async function searchRowIds(app: LaunchedApp, query: string) {
  await actAndFlush(() =>
    fireEvent.changeText(app.getByTestId('search-input'), query),
  );
  return listRowIds(app);
}

export async function openDetail(dhikrId: string) {
  const app = await openCollection();
  await searchRowIds(app, findDhikr(dhikrId)!.titles.en);
  await app.pressTestId(`dhikr-row-${dhikrId}`);
  return app;
}
