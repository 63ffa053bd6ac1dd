import React from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../common/AppText';
import Button from '../common/Button';

interface RestartPromptProps {
  confirmTitle: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The page of a sheet that asks before the open run is left unfinished. */
const RestartPrompt: React.FC<RestartPromptProps> = ({
  confirmTitle,
  onConfirm,
  onCancel,
}) => {
  const {t} = useTranslation();
  return (
    <>
      <AppText color="textSecondary">{t('sequence.restart.message')}</AppText>
      <Button title={confirmTitle} onPress={onConfirm} />
      <Button variant="plain" title={t('common.cancel')} onPress={onCancel} />
    </>
  );
};

export default RestartPrompt;
