import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import Card from '../common/Card';
import ControlButton from './ControlButton';
import UndoNotice from './UndoNotice';

interface ControlBarProps extends React.PropsWithChildren {
  canUndo: boolean;
  onUndo: () => void;
}

/** Undo, followed by the screen's own controls. */
const ControlBar: React.FC<ControlBarProps> = ({canUndo, onUndo, children}) => {
  const {t} = useTranslation();
  return (
    <>
      <UndoNotice />
      <Card style={styles.bar}>
        <ControlButton
          testID="undo-button"
          icon="undo-variant"
          title={t('counter.undo')}
          disabled={!canUndo}
          onPress={onUndo}
        />
        {children}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingVertical: 0,
    paddingHorizontal: spacing.xs,
  },
});

export default ControlBar;
