import type {TFunction} from 'i18next';
import {getRecitationText} from '../model/collection/arabicText';
import {listGradings, type Citation} from '../model/collection/citation';
import {getEntryTitles, type OccasionEntry} from '../model/collection/dhikr';
import type {Locale} from '../model/settings/locale';
import {formatReference} from './citations';
import {joinPhrases} from './joinPhrases';

/** For example "Tirmidhi 3383 · Hasan (al-Albani)". */
function formatCitation(
  citation: Citation,
  t: TFunction,
  locale: Locale,
): string {
  const gradings = listGradings(citation).flatMap(({grade, gradedBy}) => {
    if (grade === 'quran') {
      return [];
    }
    const grader = gradedBy ? ` (${t(`sources.graders.${gradedBy}`)})` : '';
    return `${t(`sources.grades.${grade}`)}${grader}`;
  });
  return joinPhrases(
    [formatReference(citation, t, locale), ...gradings],
    locale.language,
  );
}

/**
 * The title, the Arabic, the meaning and the source, with its caveats. A custom
 * dhikr has its pronunciation, and no source.
 */
export function formatSharedText(
  entry: OccasionEntry,
  t: TFunction,
  locale: Locale,
): string {
  const {dhikr, occasion} = entry;
  const {language} = locale;
  const meaning = dhikr.translations[language];
  if (dhikr.isCustom) {
    return [
      dhikr.titles[language],
      dhikr.arabic,
      dhikr.transliteration,
      meaning,
    ]
      .filter(Boolean)
      .join('\n\n');
  }
  const sourceLines = [
    occasion.source
      ? formatCitation(occasion.source, t, locale)
      : t('sources.customary.title'),
    occasion.isMawquf &&
      occasion.source?.grade !== 'quran' &&
      t('sources.mawquf'),
    occasion.notes?.[language],
  ];
  return [
    getEntryTitles(entry)[language],
    getRecitationText(dhikr),
    dhikr.isSummary ? `${t('sources.summary')}: ${meaning}` : meaning,
    sourceLines.filter(Boolean).join('\n'),
  ].join('\n\n');
}
