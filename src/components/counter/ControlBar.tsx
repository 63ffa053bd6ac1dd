import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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
    <Card style={styles.bar}>
      <UndoNotice />
      <View style={styles.buttons}>
        <ControlButton
          testID="undo-button"
          icon="undo-variant"
          title={t('counter.undo')}
          disabled={!canUndo}
          onPress={onUndo}
        />
        {children}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {paddingVertical: 0, paddingHorizontal: spacing.xs},
  buttons: {flexDirection: 'row'},
});

export default ControlBar;
