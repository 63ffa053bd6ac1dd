import React, {createContext, useContext, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {isRightToLeft, type Language} from '../model/settings/language';
import {getLocale, type Locale} from '../model/settings/locale';
import type {Appearance} from '../model/settings/settings';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from '../theme/colors';

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  language: Language;
  locale: Locale;
  /** Follows `language` at once; `I18nManager.isRTL` does not. */
  direction: 'ltr' | 'rtl';
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps extends React.PropsWithChildren {
  appearance: Appearance;
  language: Language;
  region?: string;
}

export const ThemeProvider: React.FC<ThemeProviderProps> = ({
  appearance,
  language,
  region,
  children,
}) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
      language,
      locale: getLocale(language, region),
      direction: isRightToLeft(language) ? 'rtl' : 'ltr',
    }),
    [colorScheme, language, region],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires an enclosing ThemeProvider');
  }
  return theme;
}
