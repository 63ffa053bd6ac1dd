import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../common/IconButton';
import TextOptionsSheet from './TextOptionsSheet';

const TextOptionsButton: React.FC = () => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="format-letter-case"
        label={t('reader.textOptions')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TextOptionsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

export default TextOptionsButton;
