import React from 'react';
import {useTranslation} from 'react-i18next';
import {isGoalMet} from '../../model/goal/progress';
import type {HistoryOverview} from '../../model/history/history';
import {sumBy} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import GoalList from '../longTermGoal/GoalList';
import CalendarCard from './CalendarCard';
import DailyChart from './DailyChart';
import InsightsCard from './InsightsCard';

interface HistorySummaryProps {
  overview: HistoryOverview;
  onSelectDate: (date: LocalDate) => void;
}

/** The cards above the list of days. A new page of days does not render them. */
const HistorySummary: React.FC<HistorySummaryProps> = ({
  overview,
  onSelectDate,
}) => {
  const {t} = useTranslation();
  const {recentDays} = overview;
  return (
    <>
      <CalendarCard
        earliestDate={overview.firstDate}
        onSelectDate={onSelectDate}
      />
      <InsightsCard overview={overview} />
      <DailyChart
        title={t('history.chart.title')}
        days={recentDays}
        goalLabel={t('history.chart.goal')}
        description={t('history.chart.description', {
          total: sumBy(recentDays, day => day.total),
          highest: Math.max(...recentDays.map(day => day.total)),
          goalDays: recentDays.filter(isGoalMet).length,
        })}
      />
      <GoalList />
    </>
  );
};

export default React.memo(HistorySummary);
