import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatTime} from '../../hooks/common/useFormatTime';
import {useTitles} from '../../hooks/library/useTitles';
import type {CounterGroup} from '../../model/history/dayEntries';
import EntryCard from './EntryCard';
import EntryRow, {type TitledEntry} from './EntryRow';

interface CounterGroupCardProps {
  group: CounterGroup;
  onRequestDeletion: (entry: TitledEntry) => void;
}

/** Several sessions of one dhikr or label are deleted one by one. */
const CounterGroupCard: React.FC<CounterGroupCardProps> = ({
  group,
  onRequestDeletion,
}) => {
  const {t} = useTranslation();
  const {getCounterTitle} = useTitles();
  const formatTime = useFormatTime();
  const title = getCounterTitle(group);
  const deletions = group.entries.map(entry => ({
    entry: {...entry, title, isOpen: entry.sessionState === 'open'},
    onRequest: onRequestDeletion,
  }));
  const timeTexts = group.entries.map(({sessionState, lastTapAt}) =>
    sessionState === 'manual'
      ? t('history.day.addedByHand')
      : formatTime(lastTapAt),
  );
  const hasOneEntry = deletions.length === 1;
  return (
    <EntryCard>
      <EntryRow
        title={title}
        timeText={hasOneEntry ? timeTexts[0] : undefined}
        count={group.count}
        deletion={hasOneEntry ? deletions[0] : undefined}
      />
      {!hasOneEntry &&
        deletions.map((deletion, index) => (
          <EntryRow
            key={deletion.entry.parentId}
            isNested
            title={timeTexts[index]}
            count={deletion.entry.count}
            deletion={deletion}
          />
        ))}
    </EntryCard>
  );
};

export default CounterGroupCard;
