import {z} from 'zod';
import {LANGUAGES} from '../settings/language';
import {citationSchema, referenceSchema} from './citation';

const idSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const textSchema = z.string().trim().min(1);
const localizedTextSchema = z.record(z.enum(LANGUAGES), textSchema);
const repeatCountSchema = z.int().positive().nullable();

/** The fields that a dhikr and each of its further occasions both have. */
const evidenceSchema = z.strictObject({
  id: idSchema,
  /** Ids from groups.json. Empty for a Name of Allah. */
  categories: z.array(idSchema),
  /** Set when the narration ties the dhikr to one specific prayer. */
  onlyAfterPrayer: z.enum(['fajr', 'maghrib', 'witr']).nullable(),
  /** When false, `virtues` only says when the dhikr was said or taught. */
  statesVirtue: z.boolean(),
  /** Null, like `source`, for a customary formula. */
  virtues: localizedTextSchema.nullable(),
  source: citationSchema.nullable(),
  /** Narrations that supply the virtue or the occasion that `source` lacks. */
  supportingSources: z.array(citationSchema),
  /** The narration that spells out a dhikr which `source` only names. */
  wordingSource: referenceSchema.optional(),
  /** The words are a Companion's, not the Prophet's. */
  isMawquf: z.literal(true).optional(),
  /** A caveat or an instruction that is shown with the source. */
  notes: localizedTextSchema.optional(),
  /** Search terms in any language, which are never displayed. */
  keywords: z.array(textSchema).optional(),
});

const occasionSchema = evidenceSchema.extend({
  /** Replaces the dhikr's titles where those name another occasion. */
  titles: localizedTextSchema.optional(),
  /** Null when the narration states no count. */
  repeatCount: repeatCountSchema,
});

export const dhikrSchema = evidenceSchema.extend({
  sortOrder: z.int().positive(),
  arabic: textSchema,
  /**
   * The word counts, after any surah's basmala, at which the opening clauses of
   * `arabic` end. A preview cuts nowhere else.
   */
  clauseEnds: z.array(z.int().positive()).optional(),
  titles: localizedTextSchema,
  transliteration: textSchema,
  turkishTransliteration: textSchema,
  translations: localizedTextSchema,
  /** `translations` summarize a long passage instead of translating it. */
  isSummary: z.literal(true).optional(),
  /** Words of `arabic` that the reciter replaces with a name or a need. */
  placeholder: textSchema.optional(),
  /** The repeat count of the dhikr's own occasion. */
  defaultTarget: repeatCountSchema,
  furtherOccasions: z.array(occasionSchema),
});

export type LocalizedText = z.infer<typeof localizedTextSchema>;
export type Occasion = z.infer<typeof occasionSchema>;
export type Dhikr = z.infer<typeof dhikrSchema> & {
  /** The user wrote it: it has no source, and each of its texts can be empty. */
  isCustom?: true;
};

export interface OccasionEntry {
  dhikr: Dhikr;
  occasion: Occasion;
}

/** Returns the dhikr's own occasion, whose id is `dhikr.id`, then the others. */
export function listOccasions(dhikr: Dhikr): Occasion[] {
  const ownOccasion: Occasion = {
    id: dhikr.id,
    categories: dhikr.categories,
    repeatCount: dhikr.defaultTarget,
    onlyAfterPrayer: dhikr.onlyAfterPrayer,
    statesVirtue: dhikr.statesVirtue,
    virtues: dhikr.virtues,
    source: dhikr.source,
    supportingSources: dhikr.supportingSources,
    wordingSource: dhikr.wordingSource,
    isMawquf: dhikr.isMawquf,
    notes: dhikr.notes,
    keywords: dhikr.keywords,
  };
  return [ownOccasion, ...dhikr.furtherOccasions];
}

export function listOccasionEntries(dhikr: Dhikr): OccasionEntry[] {
  return listOccasions(dhikr).map(occasion => ({dhikr, occasion}));
}

export function getEntryTitles({
  dhikr,
  occasion,
}: OccasionEntry): LocalizedText {
  return occasion.titles ?? dhikr.titles;
}

export function isDisputed(occasion: Occasion): boolean {
  return occasion.source?.opposing !== undefined;
}

const MAX_SHORT_TEXT_LENGTH = 45;

export function isLongDhikr(dhikr: Dhikr): boolean {
  return dhikr.arabic.length > MAX_SHORT_TEXT_LENGTH;
}
