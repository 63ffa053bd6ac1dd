import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useCountText} from '../../hooks/counter/useCountText';
import {useProgress} from '../../hooks/goal/useProgress';
import {isGoalMet} from '../../model/goal/progress';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import EnterAnimation from '../common/EnterAnimation';
import Icon from '../common/Icon';

const GoalMetIcon = React.memo(() => (
  <EnterAnimation distance={6}>
    <Icon name="check-circle" size={16} color="primary" />
  </EnterAnimation>
));

const TodayProgress: React.FC = () => {
  const progress = useProgress();
  const getText = useCountText('common.todayProgress', progress.goal);
  const isMet = isGoalMet(progress);
  return (
    <View style={styles.row}>
      {isMet && <GoalMetIcon />}
      <AppText
        variant="caption"
        color={isMet ? 'primary' : 'textSecondary'}
        isCompact>
        {getText(progress.total)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});

export default TodayProgress;
