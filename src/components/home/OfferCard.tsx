import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLargeText} from '../../hooks/common/useLargeText';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';

interface OfferCardProps extends React.PropsWithChildren {
  title: string;
  message: string;
  onDismiss: () => void;
}

/** A suggestion on Home that the user can dismiss. */
const OfferCard: React.FC<OfferCardProps> = ({
  title,
  message,
  onDismiss,
  children,
}) => {
  const {t} = useTranslation();
  const isLargeText = useLargeText();
  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={[styles.texts, !isLargeText && styles.fill]}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color="textSecondary"
          onPress={onDismiss}
          style={[styles.dismiss, isLargeText && styles.stackedDismiss]}
        />
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'flex-start'},
  stackedHeader: {flexDirection: 'column-reverse'},
  texts: {gap: 2},
  fill: {flex: 1},
  dismiss: {marginTop: -10, marginEnd: -10},
  stackedDismiss: {alignSelf: 'flex-end'},
});

export default OfferCard;
