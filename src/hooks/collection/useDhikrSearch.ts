import {useMemo} from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import {listDhikrs} from '../../model/collection/catalogue';
import type {Dhikr} from '../../model/collection/dhikr';
import {createDhikrSearch} from '../../model/collection/dhikrSearch';

/** Returns the dhikrs that match `query` in the current language, best first. */
export function useDhikrSearch(query: string): readonly Dhikr[] {
  const {language} = useTheme();
  const searchDhikrs = useMemo(
    () => createDhikrSearch(listDhikrs(), language),
    [language],
  );
  return searchDhikrs(query);
}
