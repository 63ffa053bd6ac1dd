import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useFormatTime} from '../../hooks/common/useFormatTime';
import {useTitles} from '../../hooks/library/useTitles';
import type {RunEntry} from '../../model/history/dayEntries';
import {getRunStatus} from '../../model/routine/runs';
import Button from '../common/Button';
import EntryCard from './EntryCard';
import EntryRow, {type TitledEntry} from './EntryRow';

const COLLAPSED_STEP_COUNT = 3;

interface RunCardProps {
  entry: RunEntry;
  onRequestDeletion: (entry: TitledEntry) => void;
}

const RunCard: React.FC<RunCardProps> = ({entry, onRequestDeletion}) => {
  const {t} = useTranslation();
  const {getDhikrName, getRunTitle} = useTitles();
  const {dependencies, readSchedule} = useServices();
  const formatTime = useFormatTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const {run, steps, count} = entry;
  const title = run ? getRunTitle(run) : t('sequence.unknownRoutine');
  const status =
    run &&
    getRunStatus(run, run.lastTapAt, {
      now: dependencies.clock.now(),
      schedule: readSchedule(),
    });
  const visibleSteps = isExpanded
    ? steps
    : steps.slice(0, COLLAPSED_STEP_COUNT);
  return (
    <EntryCard>
      <EntryRow
        title={title}
        caption={status && t(`history.day.statuses.${status}`)}
        timeText={formatTime(entry.lastTapAt)}
        count={count}
        deletion={{
          entry: {...entry, title, isOpen: status === 'inProgress'},
          onRequest: onRequestDeletion,
        }}
      />
      {visibleSteps.map(step => (
        <EntryRow
          key={step.stepIndex}
          isNested
          title={getDhikrName(step.dhikrId)}
          caption={
            step.skipStatus === 'partial' ? t('sequence.partial') : undefined
          }
          count={step.count}
          countText={
            step.skipStatus === 'skipped' ? t('sequence.skipped') : undefined
          }
        />
      ))}
      {steps.length > COLLAPSED_STEP_COUNT && (
        <Button
          variant="plain"
          title={t(
            isExpanded
              ? 'history.day.showFewerSteps'
              : 'history.day.showAllSteps',
          )}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </EntryCard>
  );
};

export default React.memo(RunCard);
