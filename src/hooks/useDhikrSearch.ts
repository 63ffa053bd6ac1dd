import {useMemo} from 'react';
import {useTheme} from '../contexts/ThemeContext';
import {CATALOGUE} from '../model/catalogue';
import type {Dhikr} from '../model/dhikr';
import {createDhikrSearch} from '../model/dhikrSearch';

/** Returns the dhikrs that match `query` in the current language, best first. */
export function useDhikrSearch(query: string): readonly Dhikr[] {
  const {language} = useTheme();
  const searchDhikrs = useMemo(
    () => createDhikrSearch(CATALOGUE, language),
    [language],
  );
  return searchDhikrs(query);
}
