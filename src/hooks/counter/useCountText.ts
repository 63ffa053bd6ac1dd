import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {prepareCountText, type CountTextKey} from '../../i18n/prepareCountText';

/** Returns the function that gives the text `key` for a value out of `total`. */
export function useCountText(
  key: CountTextKey,
  total: number,
): (value: number) => string {
  const {t} = useTranslation();
  const {locale} = useTheme();
  return useMemo(
    () => prepareCountText(t, locale, key, total),
    [t, locale, key, total],
  );
}
