import tanzilNotice from '../../src/assets/catalogue/tanzilNotice.json';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';

async function openAbout(device = createDevice()) {
  const app = await launchApp(device);
  await app.pressTestId('tab-settings');
  await app.press('About Dhakir');
  return app;
}

describe('About', () => {
  it('shows the installed version', async () => {
    const app = await openAbout({...createDevice(), appVersion: '2.4.1'});

    expect(app.getByText('Version 2.4.1')).toBeOnTheScreen();
  });

  it('states what the server stores', async () => {
    const app = await openAbout();

    expect(app.getByText(/stores no name or email address/)).toBeOnTheScreen();
  });

  it('opens the privacy policy at the address of the build', async () => {
    const privacyPolicyUrl = 'https://example.com/privacy';
    const app = await openAbout({...createDevice(), privacyPolicyUrl});

    await app.press('Privacy policy', 'link');

    expect(app.device.links.openedUrls).toEqual([privacyPolicyUrl]);
  });

  it('has no privacy policy link in a build without its address', async () => {
    const app = await openAbout();

    expect(app.queryByText('Privacy policy')).toBeNull();
  });

  it('states that no scholar reviewed the model’s texts', async () => {
    const app = await openAbout();

    expect(app.getByText(/AI model.*No scholar/)).toBeOnTheScreen();
  });

  it('shows the Tanzil notice word for word', async () => {
    const expectedText = tanzilNotice.replace(/[#=\s]+/g, ' ').trim();
    const app = await openAbout();

    await app.press('Tanzil copyright notice');

    expect(app.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to tanzil.net', async () => {
    const app = await openAbout();

    await app.press('tanzil.net', 'link');

    expect(app.device.links.openedUrls).toEqual(['https://tanzil.net']);
  });

  it('gives the address when the link cannot be opened', async () => {
    const app = await openAbout();
    app.device.links.openUrl = () => Promise.reject(new Error('No browser'));

    await app.press('tanzil.net', 'link');

    expect(app.getByText(/Visit tanzil.net in your browser/)).toBeOnTheScreen();
  });

  it('shows a licence with its copyright notices and its text', async () => {
    const app = await openAbout();

    await app.press(/^SIL Open Font License/);

    expect(app.getByText(/The Sora Project Authors/)).toBeOnTheScreen();
    expect(app.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
