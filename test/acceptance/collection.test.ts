import {findDhikr} from '../../src/model/collection/catalogue';
import {launchApp} from '../launchApp';
import {chooseLanguage} from '../userFlows';

const DHIKR = findDhikr('subhanallahi-wa-bihamdihi')!;

async function openDetailInTurkish() {
  const app = await launchApp();
  await chooseLanguage(app, 'Türkçe');
  await app.pressTestId('tab-collection');
  await app.pressTestId(`dhikr-row-${DHIKR.id}`);
  return app;
}

describe('8. Dhikr detail', () => {
  it('shows the Arabic text right-to-left in Turkish', async () => {
    const app = await openDetailInTurkish();

    expect(app.getByText(DHIKR.arabic)).toHaveStyle({
      direction: 'rtl',
      writingDirection: 'rtl',
    });
  });

  it('shows the translation and the virtue in Turkish', async () => {
    const app = await openDetailInTurkish();

    expect(app.getByText(DHIKR.translations.tr)).toBeOnTheScreen();
    expect(app.getByText(DHIKR.virtues.tr)).toBeOnTheScreen();
  });

  it('shows the Turkish-spelled pronunciation', async () => {
    const app = await openDetailInTurkish();

    expect(app.getByText('Sübhânallâhi ve bihamdihî')).toBeOnTheScreen();
  });
});
