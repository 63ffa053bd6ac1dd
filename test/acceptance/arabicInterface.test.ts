import {launchApp} from '../launchApp';
import {chooseLanguage} from '../userFlows';

describe('9. Arabic interface', () => {
  it('mirrors the layout at once, on the same screen', async () => {
    const app = await launchApp();

    await chooseLanguage(app, 'العربية');

    expect(app.getByTestId('app-root')).toHaveStyle({direction: 'rtl'});
    expect(app.getByRole('heading', {name: 'الإعدادات'})).toBeOnTheScreen();
  });

  it.each(['home', 'collection', 'history', 'settings'])(
    'leaves no Latin letter or digit on the %s tab',
    async tabName => {
      const app = await launchApp();
      await chooseLanguage(app, 'العربية');

      await app.pressTestId(`tab-${tabName}`);

      expect(
        app.queryAllByText(/[A-Za-z0-9]/).map(text => text.props.children),
      ).toEqual([]);
    },
  );
});
