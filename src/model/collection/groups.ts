import {groups} from '../../assets/catalogue/groups.json';
import type {LocalizedText} from './dhikr';

export type GroupId =
  | 'daily-routines'
  | 'purification-and-mosque'
  | 'prayer'
  | 'home-and-food'
  | 'hardship'
  | 'illness-and-death'
  | 'family-and-people'
  | 'nature'
  | 'travel'
  | 'hajj-and-umra'
  | 'praise-and-forgiveness'
  | 'supplications';

/** A heading within a group, such as "Visiting the sick". */
export interface Category {
  id: string;
  titles: LocalizedText;
  /** Search terms in any language, which are never displayed. */
  keywords: string[];
}

export interface Group {
  id: GroupId;
  titles: LocalizedText;
  /** Fit under the group's icon. */
  shortTitles: LocalizedText;
  categories: Category[];
}

export function listGroups(): readonly Group[] {
  return groups as Group[];
}

export function getGroup(groupId: GroupId): Group {
  const group = listGroups().find(({id}) => id === groupId);
  if (!group) {
    throw new Error(`groupId "${groupId}" is not in groups.json`);
  }
  return group;
}

export function listCategories(categoryIds: readonly string[]): Category[] {
  return listGroups().flatMap(({categories}) =>
    categories.filter(category => categoryIds.includes(category.id)),
  );
}
