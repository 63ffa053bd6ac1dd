import React from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import AppText from './AppText';

interface SectionTitleProps {
  title: string;
}

const SectionTitle: React.FC<SectionTitleProps> = ({title}) => (
  <AppText role="heading" variant="label" color="primary" style={styles.title}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  title: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
});

export default SectionTitle;
