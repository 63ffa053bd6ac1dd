import type {Translation} from '../translation';

export const backup: Translation<'backup', 'tr'> = {};
