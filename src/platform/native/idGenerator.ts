import {install} from 'react-native-quick-crypto';
import {v4 as generateUuid} from 'uuid';

export function createIdGenerator(): () => string {
  // uuid reads the global `crypto`, which Hermes lacks.
  install();
  return () => generateUuid();
}
