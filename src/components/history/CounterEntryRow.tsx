import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatTime} from '../../hooks/common/useFormatTime';
import {useTitles} from '../../hooks/library/useTitles';
import type {SessionEntry} from '../../model/history/dayEntries';
import type {CounterRow} from '../../model/history/dayRows';
import EntryCard from './EntryCard';
import EntryRow, {type TitledEntry} from './EntryRow';

interface CounterEntryRowProps extends CounterRow {
  onRequestDeletion: (entry: TitledEntry) => void;
}

/** Several sessions of one dhikr or label are deleted one by one. */
const CounterEntryRow: React.FC<CounterEntryRowProps> = ({
  group,
  session,
  onRequestDeletion,
}) => {
  const {t} = useTranslation();
  const {getCounterTitle} = useTitles();
  const formatTime = useFormatTime();
  const title = getCounterTitle(group);
  const {entries} = group;
  const onlySession = entries.length === 1 ? entries[0] : undefined;
  const entry = session ?? onlySession;
  const deletion = entry && {
    entry: {...entry, title, isOpen: entry.sessionState === 'open'},
    onRequest: onRequestDeletion,
  };
  const getTimeText = ({sessionState, lastTapAt}: SessionEntry): string =>
    sessionState === 'manual'
      ? t('history.day.addedByHand')
      : formatTime(lastTapAt);
  return (
    <EntryCard
      isFirst={!session}
      isLast={entry === entries[entries.length - 1]}>
      {session ? (
        <EntryRow
          isNested
          title={getTimeText(session)}
          count={session.count}
          deletion={deletion}
        />
      ) : (
        <EntryRow
          title={title}
          timeText={onlySession && getTimeText(onlySession)}
          count={group.count}
          deletion={deletion}
        />
      )}
    </EntryCard>
  );
};

export default React.memo(CounterEntryRow);
