import {useServices} from '../../contexts/ServicesContext';
import {setDailyGoal} from '../../services/goal/goalActions';

export function useSetDailyGoal(): (goal: number) => Promise<void> {
  const services = useServices();
  return goal => setDailyGoal(services, goal);
}
