import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTitles} from '../../hooks/library/useTitles';
import {COMMON_TARGETS} from '../../model/library/customRoutines';
import {MAX_STEP_COUNT} from '../../model/limits';
import type {CustomStep} from '../../model/sync/customRoutine';
import {parseAmount} from '../../model/userInput';
import {spacing} from '../../theme/spacing';
import {moveElement, sumBy} from '../../utils/arrays';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import NumberSheet from '../common/NumberSheet';
import SectionHeader from '../common/SectionHeader';
import Sheet from '../common/Sheet';
import AddStepRow from './AddStepRow';
import EditableStepRow from './EditableStepRow';

interface StepListEditorProps {
  steps: CustomStep[];
  onChange: (steps: CustomStep[]) => void;
}

const StepListEditor: React.FC<StepListEditorProps> = ({steps, onChange}) => {
  const {t} = useTranslation();
  const {getRoutineStepTitle} = useTitles();
  const [sheet, setSheet] = useState<{
    name: 'target' | 'menu';
    step: CustomStep;
    index: number;
  }>();
  const closeSheet = (): void => setSheet(undefined);
  const applyChange = (changedSteps: CustomStep[]): void => {
    onChange(changedSteps);
    closeSheet();
  };
  const total = sumBy(steps, step => step.target);

  return (
    <View style={styles.editor}>
      <SectionHeader
        title={t('library.steps.title')}
        summary={total > 0 ? t('library.steps.total', {value: total}) : ''}
      />
      <ListGroup>
        {steps.map((step, index) => (
          <EditableStepRow
            key={step.number}
            step={step}
            position={index + 1}
            onEditTarget={() => setSheet({name: 'target', step, index})}
            onOpenMenu={() => setSheet({name: 'menu', step, index})}
          />
        ))}
        {steps.length < MAX_STEP_COUNT ? (
          <AddStepRow onAdd={step => onChange([...steps, step])} />
        ) : (
          <ListRow
            icon="information-outline"
            title={t('library.steps.limit', {value: MAX_STEP_COUNT})}
          />
        )}
      </ListGroup>
      {sheet?.name === 'target' && (
        <NumberSheet
          title={getRoutineStepTitle(sheet.step)}
          label={t('library.steps.target')}
          hint={t('library.steps.targetHint')}
          presets={COMMON_TARGETS}
          initialValue={sheet.step.target}
          parseText={parseAmount}
          onSave={target =>
            onChange(
              steps.map(step =>
                step === sheet.step ? {...step, target} : step,
              ),
            )
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'menu' && (
        <Sheet title={getRoutineStepTitle(sheet.step)} onClose={closeSheet}>
          <ListGroup>
            <ListRow
              icon="arrow-up"
              title={t('library.steps.moveUp')}
              accessory={null}
              disabled={sheet.index === 0}
              onPress={() => applyChange(moveElement(steps, sheet.index, -1))}
            />
            <ListRow
              icon="arrow-down"
              title={t('library.steps.moveDown')}
              accessory={null}
              disabled={sheet.index === steps.length - 1}
              onPress={() => applyChange(moveElement(steps, sheet.index, 1))}
            />
            <ListRow
              icon="trash-can-outline"
              title={t('library.steps.remove')}
              accessory={null}
              isDestructive
              onPress={() =>
                applyChange(steps.filter(step => step !== sheet.step))
              }
            />
          </ListGroup>
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {gap: spacing.sm},
});

export default StepListEditor;
