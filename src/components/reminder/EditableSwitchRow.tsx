import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {spacing} from '../../theme/spacing';
import type {IconName} from '../common/Icon';
import IconBadge from '../common/IconBadge';
import SwitchIndicator from '../common/SwitchIndicator';
import Touchable from '../common/Touchable';

interface EditableSwitchRowProps extends React.PropsWithChildren {
  icon: IconName;
  editLabel: string;
  switchLabel: string;
  isOn: boolean;
  isSwitchDisabled: boolean;
  onEdit: () => void;
  onSwitch: (isOn: boolean) => void;
}

/** A `ListGroup` row with two controls: the texts in `children`, and a switch. */
const EditableSwitchRow: React.FC<EditableSwitchRowProps> = ({
  icon,
  editLabel,
  switchLabel,
  isOn,
  isSwitchDisabled,
  onEdit,
  onSwitch,
  children,
}) => {
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  return (
    <View style={[styles.row, {borderTopColor: colors.divider}]}>
      <Touchable
        aria-label={editLabel}
        onPress={onEdit}
        style={styles.editButton}>
        {!isLargeText && (
          <IconBadge
            name={icon}
            color="primary"
            backgroundColor="surfaceTinted"
          />
        )}
        <View style={styles.texts}>{children}</View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={switchLabel}
        aria-checked={isOn}
        disabled={isSwitchDisabled}
        onPress={() => onSwitch(!isOn)}
        style={styles.switch}>
        <SwitchIndicator isOn={isOn} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, borderTopWidth: 1},
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  switch: {justifyContent: 'center'},
});

export default EditableSwitchRow;
