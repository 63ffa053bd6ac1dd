import {createDevice} from '../createDevice';
import {launchApp, actAndFlush} from '../launchApp';
import {launchRoutine} from '../routineFlows';
import {countOnGeneralCounter, launchGeneralCounter} from '../userFlows';

function launchWithUrl(url: string) {
  const device = createDevice();
  device.links.initialUrl = url;
  return launchApp(device);
}

describe('a pressed notice', () => {
  it('opens the counter in a running app', async () => {
    const app = await launchApp();
    await app.pressTestId('tab-settings');

    await actAndFlush(app.device.notifier.pressNotice);
    await actAndFlush();

    expect(app.getByTestId('tap-area')).toBeOnTheScreen();
  });

  it('opens the counter at its count from a cold start', async () => {
    const firstLaunch = await launchApp();
    await countOnGeneralCounter(firstLaunch, 7);
    firstLaunch.device.notifier.pressNoticeBeforeLaunch();

    const app = await firstLaunch.relaunch();

    expect(await app.findByTestId('count-value')).toHaveTextContent('7');
  });
});

describe('a deep link', () => {
  it('opens the general counter from a cold start', async () => {
    const app = await launchWithUrl('dhakir://general-counter');

    expect(await app.findByText('Free dhikr')).toBeOnTheScreen();
  });

  it('keeps Home below the opened screen in the stack', async () => {
    const app = await launchApp();
    await app.pressTestId('tab-settings');
    await app.openLink('dhakir://general-counter');

    await app.press('Back');

    expect(app.getByTestId('home-total')).toBeOnTheScreen();
  });

  it.each([
    'dhakir://counter/subhanallah',
    'dhakir://sequence/post-prayer/dhuhr',
  ])('returns from the Live Activity to the count started at %s', async url => {
    const app = await launchApp();
    await app.openLink(url);
    await app.tap(4);
    await app.press('Back');
    const {content} = app.device.liveActivity.getLastCall();

    await app.openLink(content?.url ?? '');

    expect(content?.url).toBe(url);
    expect(app.getByTestId('count-value')).toHaveTextContent('4');
  });

  it.each([
    'dhakir://general-counter',
    'dhakir://counter/subhanallah',
    'dhakir://sequence/post-prayer',
  ])('keeps the screen of %s when it is already open', async url => {
    const app = await launchWithUrl(url);
    const tapArea = await app.findByTestId('tap-area');

    await app.openLink(url);

    expect(app.getByTestId('tap-area') === tapArea).toBe(true);
  });

  it('returns from the Live Activity to a run of the previous prayer', async () => {
    const app = await launchRoutine('post-prayer', '2027-01-10T14:30');
    await app.tap(4);
    await app.press('Back');
    const {content} = app.device.liveActivity.getLastCall();
    await app.returnAt('2027-01-10T16:15+03:00');

    await app.openLink(content?.url ?? '');

    expect(app.getByTestId('count-value')).toHaveTextContent('4');
  });

  it('keeps the open sequence of the linked prayer', async () => {
    const app = await launchWithUrl('dhakir://sequence/post-prayer');
    const tapArea = await app.findByTestId('tap-area');

    await app.openLink('dhakir://sequence/post-prayer/dhuhr');

    expect(app.getByTestId('tap-area') === tapArea).toBe(true);
  });

  it('replaces the open counter of another dhikr', async () => {
    const app = await launchApp();
    await app.openLink('dhakir://counter/subhanallah');
    await app.tap(4);

    await app.openLink('dhakir://counter/alhamdulillah');

    expect(app.getByTestId('count-value')).toHaveTextContent('0');
  });

  it('closes an open sheet', async () => {
    const app = await launchApp();
    await app.pressTestId('tab-settings');
    await app.press(/^Daily goal/);

    await app.openLink('dhakir://general-counter');

    expect(
      app.queryByText('Dhikr each day', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('is not opened again after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const device = createDevice();
    device.links.initialUrl = 'dhakir://general-counter';
    device.keepAwake.activate = () => {
      throw new Error('Simulated render failure');
    };
    const app = await launchApp(device);
    await app.findByText('Something went wrong');

    await app.press('Return to Home');
    await actAndFlush();

    expect(app.getByTestId('home-total')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  it.each([
    'dhakir://unknown',
    'dhakir://counter/unknown',
    'dhakir://sequence/',
    'dhakir://',
  ])('opens Home for %s', async url => {
    const app = await launchGeneralCounter();

    await app.openLink(url);

    expect(app.queryByTestId('tap-area')).toBeNull();
    expect(app.getByTestId('home-total')).toBeOnTheScreen();
  });

  it('opens Home for an unknown link from a cold start', async () => {
    const app = await launchWithUrl('dhakir://unknown');

    expect(app.getByTestId('home-total')).toBeOnTheScreen();
  });
});
