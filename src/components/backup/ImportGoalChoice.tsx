import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {formatNumber} from '../../i18n/formatNumber';
import type {GoalConflict, JoinSide} from '../../model/goal/goalJoin';
import ListGroup from '../common/ListGroup';
import OptionRow from '../common/OptionRow';

const SIDES: JoinSide[] = ['device', 'incoming'];

interface ImportGoalChoiceProps {
  goalConflict: GoalConflict;
  pickedSide: JoinSide;
  onPick: (side: JoinSide) => void;
}

const ImportGoalChoice: React.FC<ImportGoalChoiceProps> = ({
  goalConflict,
  pickedSide,
  onPick,
}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  return (
    <ListGroup title={t('backup.goalChoice.title')}>
      {SIDES.map(side => (
        <OptionRow
          key={side}
          title={t(`backup.goalChoice.${side}`)}
          value={formatNumber(goalConflict[side], locale)}
          isSelected={side === pickedSide}
          onPress={() => onPick(side)}
        />
      ))}
    </ListGroup>
  );
};

export default ImportGoalChoice;
