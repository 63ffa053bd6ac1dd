import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import RoutineRows from './RoutineRows';

/** Precedes a list of the user's dhikrs: their routines, and the rows that add either. */
const LibraryActions: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RoutineRows />
      <ListGroup title={t('library.dhikr.listTitle')}>
        <ListRow
          icon="plus"
          title={t('library.dhikr.create')}
          caption={t('library.dhikr.createCaption')}
          onPress={() => navigation.navigate('DhikrForm')}
        />
      </ListGroup>
    </>
  );
};

export default LibraryActions;
