import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../common/ListRow';

interface LibraryRowProps {
  /** Closes the sheet that contains the row. */
  onNavigate?: () => void;
}

/** Opens the list of the user's own dhikrs and routines. */
const LibraryRow: React.FC<LibraryRowProps> = ({onNavigate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="notebook-edit-outline"
      title={t('library.title')}
      onPress={() => {
        onNavigate?.();
        navigation.navigate('CustomLibrary');
      }}
    />
  );
};

export default LibraryRow;
