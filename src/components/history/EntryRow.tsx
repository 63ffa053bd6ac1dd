import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {formatNumber} from '../../i18n/formatNumber';
import type {DayEntry} from '../../model/history/dayEntries';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

export interface TitledEntry extends DayEntry {
  title: string;
  /** True when the entry is part of a count that can still be resumed. */
  isOpen: boolean;
}

interface EntryRowProps {
  title: string;
  caption?: string;
  /** When the entry was counted, or that it was added by hand. */
  timeText?: string;
  count: number;
  /** Shown in place of `count`. */
  countText?: string;
  /** Marks a row that is part of the count of the row above. */
  isNested?: boolean;
  deletion?: {entry: TitledEntry; onRequest: (entry: TitledEntry) => void};
}

/** Counts line up in one column, with or without a delete button beside them. */
const EntryRow: React.FC<EntryRowProps> = ({
  title,
  caption,
  timeText,
  count,
  countText,
  isNested = false,
  deletion,
}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const isLargeText = useLargeText();
  const variant = isNested ? 'caption' : 'bodyStrong';
  const color = isNested ? 'textSecondary' : 'text';
  return (
    <View style={styles.row}>
      <View
        accessible
        style={[styles.content, !isLargeText && styles.sideBySide]}>
        <View style={[styles.texts, !isLargeText && styles.fill]}>
          <AppText variant={variant} color={color} style={styles.title}>
            {title}
          </AppText>
          {timeText !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {timeText}
            </AppText>
          )}
          {caption !== undefined && (
            <AppText
              variant="caption"
              color={isNested ? 'textSecondary' : 'primary'}>
              {caption}
            </AppText>
          )}
        </View>
        <AppText variant={variant} color={color}>
          {countText ?? formatNumber(count, locale)}
        </AppText>
      </View>
      <View style={styles.action}>
        {deletion && (
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t('history.deletion.label', {
              title: deletion.entry.title,
              value: count,
            })}
            onPress={() => deletion.onRequest(deletion.entry)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  content: {flex: 1, paddingVertical: spacing.xs},
  sideBySide: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  // The time and the caption share the line below the title.
  texts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  title: {width: '100%'},
  fill: {flex: 1},
  action: {width: MIN_TOUCH_SIZE},
});

export default EntryRow;
