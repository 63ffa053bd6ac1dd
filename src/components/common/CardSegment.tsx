import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../theme/spacing';

interface CardSegmentProps extends React.PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row of a virtualized list whose rows join into a single card. */
const CardSegment: React.FC<CardSegmentProps> = ({
  index,
  rowCount,
  children,
}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
        {backgroundColor: colors.surface},
      ]}>
      {index > 0 && (
        <View style={[styles.divider, {backgroundColor: colors.divider}]} />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  segment: {paddingHorizontal: spacing.lg},
  first: {borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg},
  last: {borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg},
  divider: {height: 1},
});

export default CardSegment;
