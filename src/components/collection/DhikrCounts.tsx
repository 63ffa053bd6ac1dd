import React from 'react';
import {useTranslation} from 'react-i18next';
import type {DateTotal} from '../../model/goal/progress';
import StatisticCards from '../common/StatisticCards';
import DailyChart from '../history/DailyChart';

interface DhikrCountsProps {
  totalCount: number;
  /** Consecutive days ending today. */
  recentDays: DateTotal[];
}

const DhikrCounts: React.FC<DhikrCountsProps> = ({totalCount, recentDays}) => {
  const {t} = useTranslation();
  const todayCount = recentDays[recentDays.length - 1].total;
  return (
    <>
      <StatisticCards
        statistics={[
          {label: t('common.today'), value: todayCount},
          {label: t('collection.total'), value: totalCount},
        ]}
      />
      {totalCount > 0 && (
        <DailyChart title={t('history.chart.title')} days={recentDays} />
      )}
    </>
  );
};

export default DhikrCounts;
