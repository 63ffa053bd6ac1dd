import {z} from 'zod';
import {LANGUAGES} from '../settings/language';

export const CATEGORIES = [
  'general',
  'morning',
  'evening',
  'after_prayer',
  'sleep',
  'forgiveness',
  'salawat',
  'distress',
  'daily_life',
] as const;

const languageSchema = z.enum(LANGUAGES);
const categorySchema = z.enum(CATEGORIES);
const idSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const textSchema = z.string().trim().min(1);
const localizedTextSchema = z.record(languageSchema, textSchema);
const repeatCountSchema = z.int().positive().nullable();

const citationSchema = z.strictObject({
  collection: z.enum([
    'quran',
    'bukhari',
    'muslim',
    'abudawud',
    'tirmidhi',
    'nasai',
    'ibnmajah',
  ]),
  /** A hadith number, or `surah:verse` with an optional verse range. */
  number: z.string().regex(/^\d+(:\d+(-\d+)?)?$/),
  grade: z.enum(['sahih', 'hasan', 'hasanIsnad', 'quran']),
  /** Null for the Qur'an, al-Bukhari and Muslim, which need no grader. */
  gradedBy: z.literal('al-Albani').nullable(),
});

/** The fields that a dhikr and each of its further occasions both have. */
const narrationSchema = z.strictObject({
  id: idSchema,
  categories: z.array(categorySchema).min(1),
  /** Set when the narration ties the dhikr to one specific prayer. */
  onlyAfterPrayer: z.enum(['fajr', 'witr']).nullable(),
  virtues: localizedTextSchema,
  source: citationSchema,
  /** Narrations that supply the virtue or the wording that `source` lacks. */
  supportingSources: z.array(citationSchema),
});

const occasionSchema = narrationSchema.extend({
  /** Null when the narration states no count. */
  repeatCount: repeatCountSchema,
});

export const dhikrSchema = narrationSchema.extend({
  sortOrder: z.int().positive(),
  arabic: textSchema,
  titles: localizedTextSchema,
  transliteration: textSchema,
  turkishTransliteration: textSchema,
  translations: localizedTextSchema,
  /** The repeat count of the dhikr's own occasion. */
  defaultTarget: repeatCountSchema,
  furtherOccasions: z.array(occasionSchema),
});

export type Category = z.infer<typeof categorySchema>;
export type Citation = z.infer<typeof citationSchema>;
export type Occasion = z.infer<typeof occasionSchema>;
export type Dhikr = z.infer<typeof dhikrSchema>;

/** Returns the dhikr's own occasion, whose id is `dhikr.id`, then the others. */
export function listOccasions(dhikr: Dhikr): Occasion[] {
  const ownOccasion: Occasion = {
    id: dhikr.id,
    categories: dhikr.categories,
    repeatCount: dhikr.defaultTarget,
    onlyAfterPrayer: dhikr.onlyAfterPrayer,
    virtues: dhikr.virtues,
    source: dhikr.source,
    supportingSources: dhikr.supportingSources,
  };
  return [ownOccasion, ...dhikr.furtherOccasions];
}

const MAX_SHORT_TEXT_LENGTH = 45;

export function isLongDhikr(dhikr: Dhikr): boolean {
  return dhikr.arabic.length > MAX_SHORT_TEXT_LENGTH;
}
