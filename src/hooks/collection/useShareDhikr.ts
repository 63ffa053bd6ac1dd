import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatSharedText} from '../../i18n/sharedText';
import type {OccasionEntry} from '../../model/collection/dhikr';
import {useFormMutation, type FormMutation} from '../common/mutations';

/** Opens the system's share sheet with the text of `entry`. */
export function useShareDhikr(entry: OccasionEntry): FormMutation {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const {shareText} = useServices().dependencies;
  return useFormMutation(() => shareText(formatSharedText(entry, t, locale)));
}
