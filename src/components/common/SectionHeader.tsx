import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/spacing';
import AppText from './AppText';
import SectionTitle from './SectionTitle';

interface SectionHeaderProps {
  title: string;
  summary: string;
}

/** A section's title, and at the end of the line a summary of its content. */
const SectionHeader: React.FC<SectionHeaderProps> = ({title, summary}) => (
  <View style={styles.header}>
    <SectionTitle title={title} />
    <AppText variant="label" color="primary" style={styles.summary}>
      {summary}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  summary: {flexShrink: 1, paddingHorizontal: spacing.xs},
});

export default SectionHeader;
