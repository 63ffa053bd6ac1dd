import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Dhikr} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import Card from '../common/Card';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Tag from '../common/Tag';
import CustomDhikrText from './CustomDhikrText';

interface CustomDhikrCardProps {
  dhikr: Dhikr;
}

/** Replaces a catalogue dhikr's text, virtue and source on the detail screen. */
const CustomDhikrCard: React.FC<CustomDhikrCardProps> = ({dhikr}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.tags}>
        <Tag title={t('library.mine')} />
        {dhikr.defaultTarget !== null && (
          <Tag
            title={t('collection.repeatCount', {count: dhikr.defaultTarget})}
          />
        )}
      </View>
      <Card isTinted style={styles.card}>
        <CustomDhikrText selectable dhikr={dhikr} />
      </Card>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t('library.dhikr.edit')}
          onPress={() => navigation.navigate('DhikrForm', {dhikrId: dhikr.id})}
        />
      </ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', justifyContent: 'center', gap: spacing.sm},
  card: {paddingVertical: spacing.xl},
});

export default CustomDhikrCard;
