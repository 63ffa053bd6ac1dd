import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useToday} from '../../hooks/goal/useProgress';
import {formatDayAndMonth} from '../../i18n/formatDate';
import {
  getGoalAverage,
  type GoalDetail,
} from '../../model/goal/longTermProgress';
import {countDaysBetween} from '../../utils/dates';
import Banner from '../common/Banner';
import StatisticCards from '../common/StatisticCards';
import DailyChart from '../history/DailyChart';
import GoalRingCard from './GoalRingCard';

interface GoalOverviewProps {
  detail: GoalDetail;
}

const GoalOverview: React.FC<GoalOverviewProps> = ({detail}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const {goal, status, pace, completionDate, recentDays} = detail;
  const average = {
    label: t('longTermGoal.dailyAverage'),
    value: getGoalAverage(detail, completionDate ?? today),
  };
  const statistics =
    completionDate === null
      ? [
          {label: t('common.today'), value: detail.todayCount},
          average,
          ...(pace
            ? [
                {
                  label: t('longTermGoal.daysLeft'),
                  value: pace.remainingDayCount,
                },
              ]
            : []),
        ]
      : [
          {
            label: t('longTermGoal.daysTaken'),
            value: countDaysBetween(goal.startDate, completionDate) + 1,
          },
          average,
        ];

  return (
    <>
      {status === 'pastEndDate' && (
        <Banner
          icon="calendar-month-outline"
          message={t('longTermGoal.pastEndDate.message')}
          action={{
            title: t('longTermGoal.pastEndDate.action'),
            onPress: () =>
              navigation.navigate('LongTermGoalForm', {editedGoal: goal}),
          }}
        />
      )}
      <GoalRingCard progress={detail} />
      <StatisticCards statistics={statistics} />
      {recentDays.some(day => day.total > 0) && (
        <DailyChart
          title={t('longTermGoal.since', {
            date: formatDayAndMonth(recentDays[0].date, today, locale),
          })}
          days={recentDays.map(day => ({...day, goal: pace?.dailyAmount}))}
          goalLabel={pace ? t('longTermGoal.dailyAmount') : undefined}
        />
      )}
    </>
  );
};

export default GoalOverview;
