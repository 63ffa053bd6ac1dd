import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useControlMutation} from '../../hooks/common/mutations';
import {useSetDailyGoal} from '../../hooks/goal/useSetDailyGoal';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {formatNumber} from '../../i18n/formatNumber';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import GoalSheet from '../goal/GoalSheet';
import OfferCard from './OfferCard';

const SUGGESTED_GOALS = [
  {goal: 100, caption: 'gentle'},
  {goal: 300, caption: 'steady'},
  {goal: 500, caption: 'everyPrayer'},
] as const;

const GoalCard: React.FC = () => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const isLargeText = useLargeText();
  const setDailyGoal = useControlMutation(useSetDailyGoal());
  const [, setIsDismissed] = useDeviceSetting('isGoalCardDismissed');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <OfferCard
        title={t('home.goalCard.title')}
        message={t('home.goalCard.message')}
        onDismiss={() => setIsDismissed(true)}>
        <View style={[styles.goals, !isLargeText && styles.row]}>
          {SUGGESTED_GOALS.map(({goal, caption}) => (
            <Card
              key={goal}
              isTinted
              onPress={() => setDailyGoal(goal)}
              style={[styles.goal, !isLargeText && styles.fill]}>
              <AppText variant="title" fontSize={19} color="primary">
                {formatNumber(goal, locale)}
              </AppText>
              <AppText variant="small" color="textSecondary" align="center">
                {t(`home.goalCard.captions.${caption}`)}
              </AppText>
            </Card>
          ))}
        </View>
        <Button
          title={t('home.goalCard.custom')}
          variant="plain"
          onPress={() => setIsSheetOpen(true)}
          style={styles.custom}
        />
      </OfferCard>
      {isSheetOpen && <GoalSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  goals: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  goal: {alignItems: 'center', padding: spacing.sm, borderRadius: radius.sm},
  custom: {marginVertical: -spacing.sm},
});

export default GoalCard;
