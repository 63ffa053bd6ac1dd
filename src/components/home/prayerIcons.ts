import type {Prayer} from '../../model/routine/prayers';
import type {IconName} from '../common/Icon';

export const PRAYER_ICONS: Record<Prayer, IconName> = {
  fajr: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};
