import {isRightToLeft, type Language} from '../model/settings/language';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ISOLATED_TEXT = /\u2068[^\u2069]*\u2069/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns the direction of the first letter of `text` outside any isolate. */
export function getTextDirection(text: string): 'ltr' | 'rtl' | undefined {
  const letter = /\p{L}/u.exec(text.replace(ISOLATED_TEXT, ''))?.[0];
  if (letter === undefined) {
    return undefined;
  }
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
}

/**
 * Encloses `text` in Unicode isolates when it runs against `language`, so that
 * its numbers and punctuation keep their order. Never store the result.
 */
export function isolateText(text: string, language: Language): string {
  const oppositeDirection = isRightToLeft(language) ? 'ltr' : 'rtl';
  return getTextDirection(text) === oppositeDirection
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

/** Applies `isolateText` to each line, since a line break ends an isolate. */
export function isolateLines(text: string, language: Language): string {
  return text.replace(/.+/g, line => isolateText(line, language));
}
