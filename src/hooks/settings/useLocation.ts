import {useStore} from 'zustand';
import {useServices} from '../../contexts/ServicesContext';
import {
  clearPosition,
  updatePosition,
} from '../../services/schedule/positionActions';
import {selectActivePosition} from '../../stores/timeStore';
import {useControlMutation, useFormMutation} from '../common/mutations';

interface LocationSetting {
  isOn: boolean;
  status:
    | 'off'
    | 'on'
    | 'timeZoneChanged'
    | 'locating'
    | 'denied'
    | 'unavailable';
  update(): void;
  turnOff(): void;
  openSystemSettings(): void;
}

export function useLocation(): LocationSetting {
  const services = useServices();
  const {timeStore, dependencies} = services;
  const isOn = useStore(timeStore, time => time.savedPosition !== null);
  const isActive = useStore(timeStore, selectActivePosition) !== null;
  const request = useFormMutation(() => updatePosition(services));
  const clear = useControlMutation(() => clearPosition(services));

  const getStatus = (): LocationSetting['status'] => {
    if (request.isPending) {
      return 'locating';
    }
    if (request.isError) {
      return 'unavailable';
    }
    if (request.data && request.data !== 'located') {
      return request.data;
    }
    if (!isOn) {
      return 'off';
    }
    return isActive ? 'on' : 'timeZoneChanged';
  };
  return {
    isOn,
    status: getStatus(),
    update: () => request.mutate(),
    turnOff: () => {
      request.reset();
      clear();
    },
    openSystemSettings: () =>
      dependencies.links.openSystemSettings().catch(dependencies.reportError),
  };
}
