import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useItemPresenter} from '../../hooks/home/useItemPresenter';
import type {TodayItem} from '../../model/home/dayPlan';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import IconBadge from '../common/IconBadge';
import Touchable from '../common/Touchable';

/** The row of the due button, and of what takes its position. */
export const {row: dueRowStyle} = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
  },
});

interface DueButtonProps {
  item: TodayItem;
}

const DueButton: React.FC<DueButtonProps> = ({item}) => {
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  const {title, caption, open} = useItemPresenter()(item);
  return (
    <Touchable
      testID="due-button"
      onPress={open}
      style={[dueRowStyle, {backgroundColor: colors.primary}]}>
      <View style={styles.texts}>
        <AppText variant="heading" color="onPrimary">
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {caption}
        </AppText>
      </View>
      {!isLargeText && (
        <IconBadge
          name="arrow-right"
          size={38}
          isRound
          backgroundColor="onPrimary"
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  texts: {flex: 1},
});

export default DueButton;
