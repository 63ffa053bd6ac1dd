import {useNavigation} from '@react-navigation/native';
import React, {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useGoalCompletion} from '../../hooks/longTermGoal/useGoalCompletion';
import {useGoalProgress} from '../../hooks/longTermGoal/useLongTermGoals';
import {describeGoalProgress} from '../../i18n/goalTexts';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Column from '../common/Column';
import DisclosureIcon from '../common/DisclosureIcon';
import ProgressBar from '../common/ProgressBar';
import Touchable from '../common/Touchable';

interface GoalCounterLineProps {
  goalId: string;
}

/** A goal's progress above its counter. Opens the goal when a count completes it. */
const GoalCounterLine: React.FC<GoalCounterLineProps> = ({goalId}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const navigation = useNavigation();
  const progress = useGoalProgress(goalId).data;
  const openGoal = useCallback(
    () => navigation.navigate('LongTermGoal', {goalId}, {pop: true}),
    [navigation, goalId],
  );

  useGoalCompletion(progress, openGoal);

  return (
    progress && (
      <Column>
        <Touchable
          testID="goal-line"
          accessibilityHint={t('longTermGoal.title')}
          onPress={openGoal}
          style={styles.line}>
          <View style={styles.progress}>
            <AppText variant="small" color="textSecondary" isCompact>
              {describeGoalProgress(progress, t, language)}
            </AppText>
            <ProgressBar
              aria-hidden
              fraction={progress.count / progress.goal.total}
            />
          </View>
          <DisclosureIcon />
        </Touchable>
      </Column>
    )
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  progress: {flex: 1, gap: spacing.xs},
});

export default GoalCounterLine;
