import {z} from 'zod';
import type {Dhikr, LocalizedText} from '../collection/dhikr';
import type {CustomDhikr} from '../sync/customDhikr';

const customIdSchema = z.uuid();

/** The ids of the catalogue are words, never UUIDs. */
export function isCustomId(id: string | null): boolean {
  return customIdSchema.safeParse(id).success;
}

function repeatInEachLanguage(text: string): LocalizedText {
  return {en: text, tr: text, ar: text};
}

/** A text that the user left out is an empty string. */
export function convertCustomDhikr(custom: CustomDhikr): Dhikr {
  const transliteration = custom.transliteration ?? '';
  return {
    id: custom.id,
    isCustom: true,
    sortOrder: custom.createdAt,
    titles: repeatInEachLanguage(custom.name),
    arabic: custom.arabic ?? '',
    transliteration,
    turkishTransliteration: transliteration,
    translations: repeatInEachLanguage(custom.meaning ?? ''),
    defaultTarget: custom.target,
    categories: [],
    onlyAfterPrayer: null,
    statesVirtue: false,
    virtues: null,
    source: null,
    supportingSources: [],
    furtherOccasions: [],
  };
}
