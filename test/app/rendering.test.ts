import {launchApp} from '../launchApp';

/** React gives an element a new props object whenever its parent renders. */
function trackRerenderedTexts(app) {
  const listTexts = () => app.getAllByText(/./, {includeHiddenElements: true});
  const previousProps = new Set(listTexts().map(text => text.props));
  return () =>
    listTexts()
      .filter(text => !previousProps.has(text.props))
      .map(text => text.props.children);
}

async function visitEveryTab() {
  const app = await launchApp();
  for (const tabName of ['collection', 'history', 'settings', 'home']) {
    await app.pressTestId(`tab-${tabName}`);
  }
  return app;
}

it('re-renders only the count and the daily total on a counter tap', async () => {
  const app = await visitEveryTab();
  await app.pressTestId('shortcut-collection');
  await app.pressTestId('dhikr-row-subhanallah');
  await app.press('Count');
  await app.tap();
  const getRerenderedTexts = trackRerenderedTexts(app);

  await app.tap();

  expect(getRerenderedTexts()).toEqual(['2', 'Today 2 of 100']);
});

it('re-renders only the progress on a sequence tap', async () => {
  const app = await visitEveryTab();
  await app.pressTestId('shortcut-after-prayer');
  await app.tap();
  const getRerenderedTexts = trackRerenderedTexts(app);

  await app.tap();

  expect(getRerenderedTexts()).toEqual(['2 of 100', '2', 'Today 2 of 100']);
});

it.each(['post-prayer', 'post-prayer-full', 'sleep'])(
  'renders fewer than 40 components on a tap in %s',
  async routineId => {
    const app = await visitEveryTab();
    await app.openLink(`dhakir://sequence/${routineId}`);
    await app.tap();
    const listComponents = () =>
      app.UNSAFE_root.findAll(node => typeof node.type !== 'string');
    const previousProps = new Set(listComponents().map(node => node.props));

    await app.tap();

    const rendered = listComponents().filter(
      node => !previousProps.has(node.props),
    );
    expect(rendered.length).toBeLessThan(40);
  },
);
