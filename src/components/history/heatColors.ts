import type {HeatLevel} from '../../model/history/history';
import type {ColorName} from '../../theme/colors';

export const HEAT_COLORS: Record<
  HeatLevel,
  {fill: ColorName; text: ColorName}
> = {
  empty: {fill: 'background', text: 'textSecondary'},
  underHalf: {fill: 'heatmapLow', text: 'text'},
  underGoal: {fill: 'heatmapHigh', text: 'text'},
  goalMet: {fill: 'primary', text: 'onPrimary'},
};
