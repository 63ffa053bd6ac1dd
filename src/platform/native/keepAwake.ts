import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {KeepAwake} from '../keepAwake';

export const keepAwake: KeepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
