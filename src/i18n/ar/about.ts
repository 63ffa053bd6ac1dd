import type {Translation} from '../translation';

export const about: Translation<'about', 'ar'> = {};
