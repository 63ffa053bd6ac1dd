import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/common/useAnnouncement';
import {useUndoneDate} from '../../hooks/counter/useUndoneDate';
import {useToday} from '../../hooks/goal/useProgress';
import {getDayTitle} from '../../i18n/titles';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';

/** Names the day that an undo changed, since today's total does not show it. */
const UndoNotice: React.FC = () => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const today = useToday();
  const date = useUndoneDate();
  const message =
    date &&
    t('counter.undoneOnDay', {day: getDayTitle(date, today, t, locale)});
  useAnnouncement(message);
  return message ? (
    <AppText
      role="alert"
      variant="label"
      color="primary"
      align="center"
      isCompact
      style={styles.notice}>
      {message}
    </AppText>
  ) : null;
};

const styles = StyleSheet.create({
  notice: {paddingTop: spacing.md, paddingHorizontal: spacing.sm},
});

export default UndoNotice;
