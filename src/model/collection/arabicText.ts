import type {Dhikr} from './dhikr';

const BASMALA_WORD_COUNT = 4;

/** Tanzil's text starts a surah's first verse with the basmala, except in surah 1. */
function splitBasmala({arabic, source}: Dhikr): {
  basmala: string;
  body: string;
} {
  const startsSurah = /^(?!1:)\d+:1(-|$)/.test(source?.number ?? '');
  const wordCount = startsSurah ? BASMALA_WORD_COUNT : 0;
  const words = arabic.split(' ');
  return {
    basmala: words.slice(0, wordCount).join(' '),
    body: words.slice(wordCount).join(' '),
  };
}

/** Returns the whole text, with a surah's basmala on its own line. */
export function getRecitationText(dhikr: Dhikr): string {
  const {basmala, body} = splitBasmala(dhikr);
  return basmala === '' ? body : `${basmala}\n${body}`;
}
