import {z} from 'zod';

const referenceShape = {
  collection: z.enum([
    'quran',
    'bukhari',
    'muslim',
    'abudawud',
    'tirmidhi',
    'nasai',
    'ibnmajah',
    'adabmufrad',
    'ahmad',
    'bayhaqi',
    'daraqutni',
    'hakim',
    'ibnhibban',
    'majmazawaid',
    'malik',
    'nasaiamal',
    'silsilasahiha',
  ]),
  /** A hadith number, or `surah:verse` with an optional verse range. */
  number: z.string().regex(/^\d+(:\d+(-\d+)?)?$/),
};

const gradingShape = {
  grade: z.enum([
    'quran',
    'sahih',
    'sahihIsnad',
    'inSahiha',
    'hasanSahih',
    'jayyidIsnad',
    'hasan',
    'hasanIsnad',
    'hasanLighayrihi',
    'daif',
    'mawdu',
  ]),
  /** Null for the Qur'an, al-Bukhari and Muslim, which need no grader. */
  gradedBy: z
    .enum([
      'albani',
      'arnauts',
      'hakim',
      'haythami',
      'ibnBaz',
      'ibnHajar',
      'shuaybArnaut',
      'tirmidhi',
    ])
    .nullable(),
};

export const referenceSchema = z.strictObject(referenceShape);

const gradingSchema = z.strictObject(gradingShape);

export const citationSchema = z.strictObject({
  ...referenceShape,
  ...gradingShape,
  /** The grade of a scholar who rejects a narration that `gradedBy` accepts. */
  opposing: gradingSchema.optional(),
});

export type Reference = z.infer<typeof referenceSchema>;
export type Grading = z.infer<typeof gradingSchema>;
export type Citation = z.infer<typeof citationSchema>;

/** Returns the citation's grading, then the opposing one if it is disputed. */
export function listGradings(citation: Citation): Grading[] {
  return citation.opposing ? [citation, citation.opposing] : [citation];
}
