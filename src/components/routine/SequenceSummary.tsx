import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  useSequence,
  useSequenceDispatch,
} from '../../hooks/routine/useSequence';
import {BEAD_COUNT} from '../../model/counter/beads';
import {getRunSubject} from '../../model/reminder/practiceReminders';
import {
  getRecitedFraction,
  isMostlySkipped,
} from '../../model/routine/sequence';
import {selectCanUndo} from '../../model/routine/stepActions';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import BeadRing from '../common/BeadRing';
import Button from '../common/Button';
import EnterAnimation from '../common/EnterAnimation';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ListGroup from '../common/ListGroup';
import RingNumber from '../common/RingNumber';
import ScrollColumn from '../common/ScrollColumn';
import TodayProgress from '../counter/TodayProgress';
import RoutineReminderOffer from '../reminder/RoutineReminderOffer';
import SequenceFrame from './SequenceFrame';
import StepRow from './StepRow';

const MAX_RING_SIZE = 196;
/** Of the window's height. */
const RING_HEIGHT_RATIO = 0.25;

const SequenceSummary: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sequence = useSequence(state => state.sequence);
  const canUndo = useSequence(selectCanUndo);
  const dispatchAction = useSequenceDispatch();
  const {height} = useWindowDimensions();
  const ringSize = Math.min(MAX_RING_SIZE, height * RING_HEIGHT_RATIO);
  const isCompleted = !isMostlySkipped(sequence);
  const outcome = isCompleted ? 'completed' : 'skipped';
  const subject = getRunSubject(sequence.routine.id, sequence.prayer);
  const navigateHome = (): void =>
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});

  return (
    <SequenceFrame
      headerAction={
        <IconButton
          testID="undo-button"
          icon="undo-variant"
          label={t('counter.undo')}
          disabled={!canUndo}
          onPress={() => dispatchAction({type: 'undo'})}
        />
      }
      footer={
        <Button
          title={t(isCompleted ? 'common.done' : 'common.close')}
          onPress={navigateHome}
        />
      }>
      <ScrollColumn
        testID="sequence-summary"
        contentContainerStyle={styles.content}>
        <EnterAnimation style={styles.result}>
          <BeadRing
            size={ringSize}
            count={Math.floor(getRecitedFraction(sequence) * BEAD_COUNT)}
            target={BEAD_COUNT}>
            {isCompleted && (
              <Icon name="check-circle" size={26} color="primary" />
            )}
            <RingNumber value={sequence.count} ringSize={ringSize} />
          </BeadRing>
          <View>
            <AppText role="heading" variant="title" align="center">
              {t(`sequence.summary.${outcome}.title`)}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(`sequence.summary.${outcome}.message`)}
            </AppText>
          </View>
        </EnterAnimation>
        {isCompleted && subject && <RoutineReminderOffer subject={subject} />}
        <ListGroup>
          {sequence.steps.map((step, index) => (
            <StepRow key={step.number} step={step} position={index + 1} />
          ))}
        </ListGroup>
        <TodayProgress />
      </ScrollColumn>
    </SequenceFrame>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: spacing.xl},
  result: {alignItems: 'center', gap: spacing.lg},
});

export default SequenceSummary;
