import React from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import Card from '../common/Card';

interface EntryCardProps {
  children: React.ReactNode;
}

/** A card of `EntryRow`s, whose delete buttons supply the end padding. */
const EntryCard: React.FC<EntryCardProps> = ({children}) => (
  <Card style={styles.card}>{children}</Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm, paddingEnd: spacing.xs},
});

export default EntryCard;
