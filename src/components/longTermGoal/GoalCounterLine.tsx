import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useGoalProgress} from '../../hooks/longTermGoal/useLongTermGoals';
import {useOpenGoal} from '../../hooks/longTermGoal/useOpenGoal';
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

/** A goal's progress above its counter. `GoalProgressObserver` keeps it current. */
const GoalCounterLine: React.FC<GoalCounterLineProps> = ({goalId}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const progress = useGoalProgress(goalId).data;
  const openGoal = useOpenGoal(goalId);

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
