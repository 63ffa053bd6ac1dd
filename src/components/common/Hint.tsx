import React from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import AppText from './AppText';

interface HintProps {
  text: string;
}

/** An explanation outside a card, aligned with the titles around it. */
const Hint: React.FC<HintProps> = ({text}) => (
  <AppText variant="caption" color="textSecondary" style={styles.hint}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  hint: {paddingHorizontal: spacing.xs},
});

export default Hint;
