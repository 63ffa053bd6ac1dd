import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {listDhikrs, listNamesOfAllah} from '../../model/collection/catalogue';
import type {OccasionEntry} from '../../model/collection/dhikr';
import {createDhikrSearch} from '../../model/collection/dhikrSearch';
import {convertCustomDhikr} from '../../model/library/customDhikrs';
import {useLibrary} from '../library/useLibrary';

/**
 * Returns the dhikrs and Names that match `query`, best first; for a blank one,
 * all of them. The index is built between frames, before the user types.
 */
export function useDhikrSearch(query: string): readonly OccasionEntry[] {
  const {t} = useTranslation();
  const {language} = useTheme();
  const {customDhikrs} = useLibrary();
  const index = useMemo(
    () =>
      createDhikrSearch(
        [
          ...customDhikrs.map(convertCustomDhikr),
          ...listDhikrs(),
          ...listNamesOfAllah(),
        ],
        language,
        collection => t(`sources.collections.${collection}`),
      ),
    [customDhikrs, language, t],
  );

  useEffect(() => {
    let frameId = requestAnimationFrame(function indexBatch() {
      if (index.indexNextBatch()) {
        frameId = requestAnimationFrame(indexBatch);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [index]);

  return useMemo(() => index.search(query), [index, query]);
}
