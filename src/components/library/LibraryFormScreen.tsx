import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LibraryForm} from '../../hooks/library/libraryForm';
import {
  MAX_CUSTOM_DHIKR_COUNT,
  MAX_CUSTOM_ROUTINE_COUNT,
} from '../../model/limits';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmationDialog from '../common/ConfirmationDialog';
import FormScreen from '../common/FormScreen';
import IconButton from '../common/IconButton';

const MAX_COUNTS = {
  dhikr: MAX_CUSTOM_DHIKR_COUNT,
  routine: MAX_CUSTOM_ROUTINE_COUNT,
};

interface LibraryFormScreenProps extends React.PropsWithChildren {
  kind: keyof typeof MAX_COUNTS;
  form: LibraryForm;
}

/** The title, the deletion and the Save button around a form's fields. */
const LibraryFormScreen: React.FC<LibraryFormScreenProps> = ({
  kind,
  form,
  children,
}) => {
  const {t} = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const errorMessage = [
    form.isAtLimit && t(`library.${kind}.limit`, {value: MAX_COUNTS[kind]}),
    // The field can be scrolled out of view.
    form.hasInvalidField && t('common.errors.invalidField'),
    form.saving.isError && t('common.errors.saveFailed'),
  ].find(Boolean);

  return (
    <FormScreen
      title={t(`library.${kind}.${form.isNew ? 'create' : 'edit'}`)}
      leaveGuard={form.leaveGuard}
      headerAction={
        !form.isNew && (
          <IconButton
            icon="trash-can-outline"
            label={t(`library.${kind}.delete`)}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button
            title={t('common.save')}
            disabled={form.isAtLimit}
            isBusy={form.saving.isPending}
            onPress={form.submitForm}
          />
        </>
      }>
      {children}
      {isConfirmingDeletion && (
        <ConfirmationDialog
          icon="trash-can-outline"
          isDestructive
          title={t(`library.${kind}.deletionTitle`)}
          message={t(`library.${kind}.deletionMessage`)}
          confirmTitle={t('library.confirmDeletion')}
          onConfirm={form.deleteRecord}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
};

export default LibraryFormScreen;
