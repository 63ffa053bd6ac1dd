import {launchApp} from './launchApp';

// These flows use the English interface.

export async function launchDhikrCounter() {
  const app = await launchApp();
  await app.openLink('dhakir://counter/subhanallah');
  return app;
}

export async function enterTarget(app, text) {
  await app.press('Target');
  await app.typeText('Taps in a round', text);
  await app.press('Save');
}
