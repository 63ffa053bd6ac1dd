import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../theme/spacing';
import AppText from './AppText';

interface TagProps {
  title: string;
  /** For a neutral status. */
  isNeutral?: boolean;
}

/** A short status that is not a control. */
const Tag: React.FC<TagProps> = ({title, isNeutral = false}) => {
  const {colors} = useTheme();
  const backgroundColor = isNeutral ? colors.divider : colors.surfaceTinted;
  return (
    <View style={[styles.tag, {backgroundColor}]}>
      <AppText variant="smallStrong" isCompact>
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});

export default Tag;
