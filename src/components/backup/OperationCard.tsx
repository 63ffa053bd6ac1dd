import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import type {IconName} from '../common/Icon';
import IconBadge from '../common/IconBadge';

interface OperationCardProps extends React.PropsWithChildren {
  icon: IconName;
  title: string;
  description: string;
}

const OperationCard: React.FC<OperationCardProps> = ({
  icon,
  title,
  description,
  children,
}) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <IconBadge name={icon} size={40} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
    </View>
    <AppText color="textSecondary">{description}</AppText>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});

export default OperationCard;
