import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useTextParts} from '../../hooks/reader/useTextParts';
import type {Dhikr} from '../../model/collection/dhikr';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import CustomDhikrText from '../library/CustomDhikrText';
import ReadingScrollView from './ReadingScrollView';
import RecitationText from './RecitationText';

interface DhikrReadingProps {
  dhikr: Dhikr;
  title?: string;
  /** Takes the available height, and adds the count strip below the text. */
  isExpanded?: boolean;
  /** Adds a button with this title below the text. */
  evidenceTitle?: string;
  onShowEvidence: () => void;
  onOverflow?: () => void;
}

/** The text that the user recites. It scrolls when it overflows. */
const DhikrReading: React.FC<DhikrReadingProps> = ({
  dhikr,
  title,
  isExpanded = false,
  evidenceTitle,
  onShowEvidence,
  onOverflow,
}) => {
  const {colors} = useTheme();
  const {visibleParts} = useTextParts();
  return (
    <ReadingScrollView isExpanded={isExpanded} onOverflow={onOverflow}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          color="primary"
          align="center"
          isCompact>
          {title}
        </AppText>
      )}
      {dhikr.isCustom ? (
        <CustomDhikrText dhikr={dhikr} parts={visibleParts} />
      ) : (
        <RecitationText dhikr={dhikr} parts={visibleParts} />
      )}
      {evidenceTitle !== undefined && !dhikr.isCustom && (
        <Touchable
          onPress={onShowEvidence}
          style={[styles.evidence, {backgroundColor: colors.surface}]}>
          <Icon name="book-open-variant" size={18} color="primary" />
          <AppText variant="label" isCompact>
            {evidenceTitle}
          </AppText>
        </Touchable>
      )}
    </ReadingScrollView>
  );
};

const styles = StyleSheet.create({
  evidence: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});

export default React.memo(DhikrReading);
