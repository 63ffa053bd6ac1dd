import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import type {RoutineOffer} from '../../hooks/home/useHome';
import type {DailyRoutineId} from '../../model/routine/routines';
import DisclosureIcon from '../common/DisclosureIcon';
import type {IconName} from '../common/Icon';
import IconBadge from '../common/IconBadge';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Tag from '../common/Tag';

const ROUTINE_ICONS: Record<DailyRoutineId, IconName> = {
  waking: 'weather-sunny',
  morning: 'weather-sunset-up',
  evening: 'weather-sunset-down',
  sleep: 'weather-night',
};

const RoutineRow: React.FC<RoutineOffer> = ({
  routineId,
  sequence,
  isCompleted,
  isSuggested,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {run, steps, currentStep} = sequence;

  const getCaption = (): string => {
    if (run && currentStep) {
      const step = steps.indexOf(currentStep) + 1;
      return t('home.routines.resume', {step, total: steps.length});
    }
    return isCompleted
      ? t('home.completed')
      : t('home.routines.stepCount', {count: steps.length});
  };
  const accessory = isCompleted ? (
    <IconBadge
      name="check"
      size={26}
      isRound
      color="onPrimary"
      backgroundColor="primary"
    />
  ) : (
    <>
      {isSuggested && <Tag title={t('home.routines.now')} />}
      <DisclosureIcon />
    </>
  );
  return (
    <ListRow
      icon={ROUTINE_ICONS[routineId]}
      title={t(`sequence.routines.${routineId}`)}
      caption={getCaption()}
      accessory={accessory}
      onPress={() => navigation.navigate('Sequence', {routineId})}
    />
  );
};

interface RoutineListProps {
  offers: RoutineOffer[];
}

const RoutineList: React.FC<RoutineListProps> = ({offers}) => {
  const {t} = useTranslation();
  return (
    <ListGroup title={t('home.routines.title')}>
      {offers.map(offer => (
        <RoutineRow key={offer.routineId} {...offer} />
      ))}
    </ListGroup>
  );
};

export default RoutineList;
