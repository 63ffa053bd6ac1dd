import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useToday} from '../../hooks/goal/useProgress';
import {useTitles} from '../../hooks/library/useTitles';
import {useLongTermGoals} from '../../hooks/longTermGoal/useLongTermGoals';
import {formatDayAndMonth} from '../../i18n/formatDate';
import {formatNumber} from '../../i18n/formatNumber';
import {describeGoalCount} from '../../i18n/goalTexts';
import {joinPhrases} from '../../i18n/joinPhrases';
import {
  isGoalCompleted,
  type DatedProgress,
} from '../../model/goal/longTermProgress';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import QueryResult from '../common/QueryResult';
import NewGoalRow from './NewGoalRow';

const COLLAPSED_GOAL_COUNT = 4;

interface GoalListProps {
  /** Limits the list to one dhikr's goals. */
  dhikrId?: string;
}

/** The unfinished goals and then the completed ones, each newest first. */
const GoalList: React.FC<GoalListProps> = ({dhikrId}) => {
  const {t} = useTranslation();
  const {getDhikrName} = useTitles();
  const {language, locale} = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const query = useLongTermGoals();
  const [isExpanded, setIsExpanded] = useState(false);
  const progresses = (query.data ?? [])
    .filter(({goal}) => dhikrId === undefined || goal.dhikrId === dhikrId)
    .reverse()
    .sort((a, b) => Number(isGoalCompleted(a)) - Number(isGoalCompleted(b)));
  const visibleProgresses = isExpanded
    ? progresses
    : progresses.slice(0, COLLAPSED_GOAL_COUNT);

  const getCaption = (progress: DatedProgress): string => {
    if (progress.completionDate === null) {
      return describeGoalCount(progress, t);
    }
    const date = formatDayAndMonth(progress.completionDate, today, locale);
    return joinPhrases(
      [
        formatNumber(progress.goal.total, locale),
        t('longTermGoal.completedOn', {date}),
      ],
      language,
    );
  };
  return query.isError ? (
    <QueryResult query={query} />
  ) : (
    <ListGroup title={t('longTermGoal.listTitle')}>
      {visibleProgresses.map(progress => (
        <ListRow
          key={progress.goal.id}
          icon={isGoalCompleted(progress) ? 'check-bold' : 'flag-outline'}
          title={getDhikrName(progress.goal.dhikrId)}
          caption={getCaption(progress)}
          onPress={() =>
            navigation.navigate('LongTermGoal', {goalId: progress.goal.id})
          }
        />
      ))}
      {visibleProgresses.length < progresses.length && (
        <ListRow
          icon="dots-horizontal"
          title={t('longTermGoal.showAll')}
          accessory={null}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <NewGoalRow dhikrId={dhikrId} />
    </ListGroup>
  );
};

export default GoalList;
