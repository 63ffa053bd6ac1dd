import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useShareDhikr} from '../../hooks/collection/useShareDhikr';
import type {OccasionEntry} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import Banner from '../common/Banner';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

interface DetailActionsProps {
  entry: OccasionEntry;
  /** Overrides the counter's target while this screen is open. */
  occasionTarget?: number;
}

const DetailActions: React.FC<DetailActionsProps> = ({
  entry,
  occasionTarget,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sharing = useShareDhikr(entry);
  const openCounter = (): void =>
    navigation.navigate('Counter', {dhikrId: entry.dhikr.id, occasionTarget});
  return (
    <>
      {sharing.isError && (
        <Banner tone="error" message={t('collection.shareFailed')} />
      )}
      <View style={styles.actions}>
        <View style={styles.count}>
          <Button title={t('collection.count')} onPress={openCounter} />
        </View>
        <IconButton
          icon="export-variant"
          label={t('collection.share')}
          onPress={() => sharing.mutate()}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  count: {flex: 1},
});

export default DetailActions;
