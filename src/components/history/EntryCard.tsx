import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../theme/spacing';

interface EntryCardProps extends React.PropsWithChildren {
  /** False when the card continues from the list's previous row. */
  isFirst?: boolean;
  /** False when it continues in the next row. */
  isLast?: boolean;
}

/** A card of `EntryRow`s, whose delete buttons supply the end padding. */
const EntryCard: React.FC<EntryCardProps> = ({
  isFirst = true,
  isLast = true,
  children,
}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.surface},
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {paddingStart: spacing.lg, paddingEnd: spacing.xs},
  first: {
    marginTop: spacing.md,
    paddingTop: spacing.sm,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
  },
  last: {
    paddingBottom: spacing.sm,
    borderBottomStartRadius: radius.lg,
    borderBottomEndRadius: radius.lg,
  },
});

export default EntryCard;
