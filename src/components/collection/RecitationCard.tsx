import React from 'react';
import {StyleSheet} from 'react-native';
import type {Dhikr} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import Card from '../common/Card';
import RecitationText from '../reader/RecitationText';

interface RecitationCardProps {
  dhikr: Dhikr;
}

const RecitationCard: React.FC<RecitationCardProps> = ({dhikr}) => (
  <Card isTinted style={styles.card}>
    <RecitationText
      selectable
      dhikr={dhikr}
      parts={['arabic', 'pronunciation']}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xl},
});

export default RecitationCard;
