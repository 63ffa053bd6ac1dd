import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLargeText} from '../../hooks/common/useLargeText';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import type {IconName} from '../common/Icon';
import IconBadge from '../common/IconBadge';

interface StatusCardProps extends React.PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  needsAttention?: boolean;
  testID?: string;
}

/** The header card of the sync screen; `children` are its actions. */
const StatusCard: React.FC<StatusCardProps> = ({
  icon,
  title,
  message,
  needsAttention = false,
  testID = 'sync-status',
  children,
}) => {
  const isLargeText = useLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        {!isLargeText && (
          <IconBadge
            name={icon}
            size={72}
            isRound
            color={needsAttention ? 'danger' : 'primary'}
            backgroundColor={needsAttention ? 'dangerSurface' : 'surfaceTinted'}
          />
        )}
        <AppText
          testID={testID}
          role="heading"
          aria-live="polite"
          variant="heading"
          align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  texts: {alignItems: 'center', gap: spacing.md, padding: spacing.sm},
});

export default StatusCard;
