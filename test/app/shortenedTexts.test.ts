import {findDhikr} from '../../src/model/collection/catalogue';
import {actAndFlush, launchApp, type LaunchedApp} from '../launchApp';
import {fireEvent, within} from '@testing-library/react-native';

type Element = ReturnType<LaunchedApp['getByTestId']>;

function listTexts(element: Element) {
  return within(element).getAllByText(/\p{L}/u);
}

function listTruncatedTexts(element: Element) {
  return listTexts(element).filter(
    text => text.props.numberOfLines !== undefined,
  );
}

async function findPickerRow(title: string) {
  const app = await launchApp();
  await app.pressTestId('tab-history');
  await app.press('Add a count');
  await app.press(/Choose a dhikr/);
  await actAndFlush(() =>
    fireEvent.changeText(app.getByRole('searchbox'), title),
  );
  return app.getByRole('radio', {name: title});
}

it('names the last-used dhikr on Home by its whole title', async () => {
  const app = await launchApp();
  await app.openLink('dhakir://counter/la-ilaha-illallah');
  await app.tap();

  await app.press('Back');

  const row = app.getByTestId('last-used');
  expect(row).toHaveTextContent(/There is no god but Allah/);
  expect(listTruncatedTexts(row)).toEqual([]);
});

it('ends the shahada in History’s picker after a whole clause', async () => {
  const row = await findPickerRow(findDhikr('after-wudu')!.titles.en);

  expect(row).toHaveTextContent(/Ashhadu an la ilaha illallah/);
  expect(listTruncatedTexts(row)).toEqual([]);
});
