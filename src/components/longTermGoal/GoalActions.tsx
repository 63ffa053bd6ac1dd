import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useLibrary} from '../../hooks/library/useLibrary';
import {useOpenGoalCounter} from '../../hooks/longTermGoal/useOpenGoalCounter';
import {
  isGoalCompleted,
  type LongTermProgress,
} from '../../model/goal/longTermProgress';
import {spacing} from '../../theme/spacing';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import BeadsForm from '../counter/BeadsForm';

interface GoalActionsProps {
  progress: LongTermProgress;
}

const GoalActions: React.FC<GoalActionsProps> = ({progress}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openGoalCounter = useOpenGoalCounter();
  const isLargeText = useLargeText();
  const [isBeadsSheetOpen, setIsBeadsSheetOpen] = useState(false);
  const {dhikrId} = progress.goal;
  const newGoalParams = useLibrary().isDhikrAvailable(dhikrId) ? {dhikrId} : {};
  const [secondary, primary] = isGoalCompleted(progress)
    ? [
        {
          title: t('longTermGoal.form.newTitle'),
          onPress: () => navigation.navigate('LongTermGoalForm', newGoalParams),
        },
        {
          title: t('common.done'),
          onPress: () => navigation.navigate('Tabs', undefined, {pop: true}),
        },
      ]
    : [
        {title: t('beads.title'), onPress: () => setIsBeadsSheetOpen(true)},
        {
          title: t('collection.count'),
          onPress: () => openGoalCounter(progress.goal),
        },
      ];
  const buttonStyle = !isLargeText && styles.button;
  const closeBeadsSheet = (): void => setIsBeadsSheetOpen(false);

  return (
    <View style={[styles.actions, !isLargeText && styles.row]}>
      <Button variant="secondary" style={buttonStyle} {...secondary} />
      <Button style={buttonStyle} {...primary} />
      {isBeadsSheetOpen && (
        <Sheet title={t('beads.title')} isDirty onClose={closeBeadsSheet}>
          <BeadsForm
            counterKey={{dhikrId, label: null}}
            onSaved={closeBeadsSheet}
          />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});

export default GoalActions;
