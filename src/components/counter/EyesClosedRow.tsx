import React from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../common/ListRow';

interface EyesClosedRowProps {
  onPress: () => void;
}

const EyesClosedRow: React.FC<EyesClosedRowProps> = ({onPress}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      icon="eye-off-outline"
      accessory={null}
      title={t('counter.eyesClosed.title')}
      caption={t('counter.eyesClosed.caption')}
      onPress={onPress}
    />
  );
};

export default EyesClosedRow;
