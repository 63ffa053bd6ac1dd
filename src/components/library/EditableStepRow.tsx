import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useLibrary} from '../../hooks/library/useLibrary';
import {useTitles} from '../../hooks/library/useTitles';
import {formatNumber} from '../../i18n/formatNumber';
import type {CustomStep} from '../../model/sync/customRoutine';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Touchable from '../common/Touchable';

interface EditableStepRowProps {
  step: CustomStep;
  /** Starts at 1. */
  position: number;
  onEditTarget: () => void;
  onOpenMenu: () => void;
}

const EditableStepRow: React.FC<EditableStepRowProps> = ({
  step,
  position,
  onEditTarget,
  onOpenMenu,
}) => {
  const {t} = useTranslation();
  const {colors, locale} = useTheme();
  const isLargeText = useLargeText();
  const {getCounterTitle, getRoutineStepTitle} = useTitles();
  const title = getRoutineStepTitle(step);
  const dhikr = useLibrary().findDhikr(step.dhikrId);
  const caption = dhikr?.isCustom
    ? t('library.mine')
    : getCounterTitle({dhikrId: step.dhikrId, label: null});
  const controls = (
    <View style={[styles.controls, isLargeText && styles.ownLine]}>
      <Touchable
        aria-label={t('library.steps.editTarget', {title, value: step.target})}
        onPress={onEditTarget}
        style={[styles.target, {backgroundColor: colors.surfaceTinted}]}>
        <AppText
          variant="label"
          color="primary"
          align="center"
          isCompact={!isLargeText}>
          {t('common.times', {value: step.target})}
        </AppText>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={t('library.steps.menu', {title})}
        onPress={onOpenMenu}
      />
    </View>
  );
  return (
    <View testID="editable-step">
      <ListRow
        title={title}
        caption={caption === title ? undefined : caption}
        artwork={
          <AppText
            variant="label"
            color="textSecondary"
            style={styles.position}>
            {formatNumber(position, locale)}
          </AppText>
        }
        accessory={!isLargeText && controls}
      />
      {isLargeText && controls}
    </View>
  );
};

const styles = StyleSheet.create({
  position: {minWidth: spacing.md},
  controls: {flexDirection: 'row', justifyContent: 'space-between'},
  ownLine: {paddingBottom: spacing.md},
  target: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
});

export default EditableStepRow;
