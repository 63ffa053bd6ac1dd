import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {getCounterTitle} from '../../i18n/titles';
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
  const {language} = useTheme();
  const title = getCounterTitle(group, t, language);
  const deletions = group.entries.map(entry => ({
    entry: {...entry, title},
    onRequest: onRequestDeletion,
  }));
  const hasOneEntry = deletions.length === 1;
  return (
    <EntryCard>
      <EntryRow
        title={title}
        count={group.count}
        deletion={hasOneEntry ? deletions[0] : undefined}
      />
      {!hasOneEntry &&
        deletions.map((deletion, index) => (
          <EntryRow
            key={deletion.entry.parentId}
            isNested
            title={t('history.day.entryNumber', {number: index + 1})}
            count={deletion.entry.count}
            deletion={deletion}
          />
        ))}
    </EntryCard>
  );
};

export default CounterGroupCard;
