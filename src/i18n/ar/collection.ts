import type {Translation} from '../translation';

export const collection: Translation<'collection', 'ar'> = {};
