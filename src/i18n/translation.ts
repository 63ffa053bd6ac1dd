import type {en} from './en';

interface PluralForms {
  tr: 'one' | 'other';
  ar: 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
}

/** Has the keys of `Texts`, with each plural key in every one of `Forms`. */
type Translated<Texts, Forms extends string> = {
  [Key in keyof Texts as Key extends `${infer Stem}_${'one' | 'other'}`
    ? `${Stem}_${Forms}`
    : Key]: Texts[Key] extends string ? string : Translated<Texts[Key], Forms>;
};

/** The shape that an area of the English texts takes in another language. */
export type Translation<
  Area extends keyof typeof en,
  Code extends keyof PluralForms,
> = Translated<(typeof en)[Area], PluralForms[Code]>;
