import React from 'react';
import {useTranslation} from 'react-i18next';
import {useGoBack} from '../../hooks/common/useGoBack';
import EmptyState from '../common/EmptyState';
import ScrollScreen from '../common/ScrollScreen';

interface MissingItemScreenProps {
  kind: 'dhikr' | 'routine';
}

/** Replaces the screen of a dhikr or routine that another device deleted. */
const MissingItemScreen: React.FC<MissingItemScreenProps> = ({kind}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <ScrollScreen title="">
      <EmptyState
        icon="trash-can-outline"
        title={t(`library.${kind}.deleted`)}
        message={t('library.deletedMessage')}
        action={{title: t('common.close'), onPress: goBack}}
      />
    </ScrollScreen>
  );
};

export default MissingItemScreen;
