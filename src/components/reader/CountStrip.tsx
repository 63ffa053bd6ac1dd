import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../theme/spacing';
import Column from '../common/Column';
import StripCount from './StripCount';

const MIN_TALL_WINDOW_HEIGHT = 700;

interface CountStripProps {
  /** A control at the end of the strip. */
  accessory: React.ReactNode;
}

/** The strip below the reader's text. It continues behind the control bar. */
const CountStrip: React.FC<CountStripProps> = ({accessory}) => {
  const {colors} = useTheme();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <Column style={styles.column}>
      <View
        style={[
          styles.strip,
          isTall && styles.tallStrip,
          {backgroundColor: colors.surfaceTinted},
        ]}>
        <View style={styles.start} />
        <StripCount />
        <View style={styles.end}>{accessory}</View>
      </View>
    </Column>
  );
};

const styles = StyleSheet.create({
  column: {marginBottom: -(radius.lg + spacing.sm)},
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: radius.lg,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
  },
  tallStrip: {minHeight: 64 + radius.lg},
  start: {flex: 1},
  end: {flex: 1, alignItems: 'flex-end', minWidth: MIN_TOUCH_SIZE},
});

export default CountStrip;
