import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {
  SKY_COLORS,
  SKY_PHASES,
  type SkyColors,
  type SkyPhase,
} from '../../theme/sky';
import {useFocusedStore} from '../common/useFocusedStore';

export function useSky(): SkyColors & {phase: SkyPhase} {
  const {colorScheme} = useTheme();
  const phase = useFocusedStore(
    useServices().timeStore,
    time => SKY_PHASES[time.currentPrayer],
  );
  return {phase, ...SKY_COLORS[colorScheme][phase]};
}
