import {ar} from './ar';
import {en} from './en';
import {tr} from './tr';

export const RESOURCES = {en, tr, ar};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}
