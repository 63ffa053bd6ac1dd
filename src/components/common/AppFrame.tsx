import type {i18n} from 'i18next';
import React, {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDisplay} from '../../contexts/DisplayContext';
import {ThemeProvider, useTheme} from '../../contexts/ThemeContext';
import {TouchHistoryContext} from '../../contexts/TouchHistoryContext';
import type {Language} from '../../model/settings/language';
import type {Appearance} from '../../model/settings/settings';

const RootView: React.FC<React.PropsWithChildren> = ({children}) => {
  const {DirectionView} = useDisplay();
  const {colors, direction} = useTheme();
  const [touchHistory] = useState({});
  return (
    <DirectionView
      testID="app-root"
      direction={direction}
      style={[styles.root, {backgroundColor: colors.background}]}>
      <TouchHistoryContext value={touchHistory}>{children}</TouchHistoryContext>
    </DirectionView>
  );
};

interface AppFrameProps extends React.PropsWithChildren {
  i18nInstance: i18n;
  language: Language;
  region?: string;
  appearance: Appearance;
}

/** Gives its children the language, the layout direction and the theme. */
const AppFrame: React.FC<AppFrameProps> = ({
  i18nInstance,
  language,
  region,
  appearance,
  children,
}) => (
  <I18nextProvider i18n={i18nInstance}>
    <ThemeProvider language={language} region={region} appearance={appearance}>
      <RootView>{children}</RootView>
    </ThemeProvider>
  </I18nextProvider>
);

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default AppFrame;
