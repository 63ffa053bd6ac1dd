import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {createTitles, type Titles} from '../../i18n/titles';
import {useLibrary} from './useLibrary';

export function useTitles(): Titles {
  return createTitles(useLibrary(), useTranslation().t, useTheme().language);
}
