import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatEditableNumber} from '../../i18n/formatNumber';
import {MAX_CUSTOM_DHIKR_COUNT} from '../../model/limits';
import {parseLongText, parseTarget} from '../../model/userInput';
import type {RootScreenProps} from '../../navigation/routes';
import {
  archiveCustomRecord,
  saveCustomDhikr,
  type DhikrInput,
} from '../../services/library/libraryActions';
import {useFormMutation} from '../common/mutations';
import {useInputField, type InputField} from '../common/useInputField';
import {useLeaveGuard} from '../common/useLeaveGuard';
import type {LibraryForm} from './libraryForm';
import {useLibrary} from './useLibrary';
import {useNameField} from './useNameField';

interface DhikrForm extends LibraryForm {
  fields: Record<Exclude<keyof DhikrInput, 'id'>, InputField<unknown>>;
}

export function useDhikrForm({
  navigation,
  route: {params = {}},
}: RootScreenProps<'DhikrForm'>): DhikrForm {
  const services = useServices();
  const {locale} = useTheme();
  const {customDhikrs} = useLibrary();
  const [id] = useState(params.dhikrId ?? services.dependencies.generateId);
  const [edited] = useState(customDhikrs.find(dhikr => dhikr.id === id));
  const otherDhikrs = customDhikrs.filter(dhikr => dhikr.id !== id);
  const fields = {
    name: useNameField(otherDhikrs, edited?.name, params.name),
    arabic: useInputField(parseLongText, edited?.arabic ?? ''),
    transliteration: useInputField(
      parseLongText,
      edited?.transliteration ?? '',
    ),
    meaning: useInputField(parseLongText, edited?.meaning ?? ''),
    target: useInputField(
      parseTarget,
      edited?.target ? formatEditableNumber(edited.target, locale) : '',
    ),
  };
  const fieldList = Object.values(fields);
  const leaveGuard = useLeaveGuard(fieldList.some(field => field.isDirty));
  const saving = useFormMutation(
    (input: DhikrInput) => saveCustomDhikr(services, input),
    () =>
      leaveGuard.closeForm(() =>
        params.dhikrId
          ? navigation.goBack()
          : navigation.replace('DhikrDetail', {dhikrId: id}),
      ),
  );

  return {
    fields,
    leaveGuard,
    saving,
    isNew: !edited,
    isAtLimit: !edited && otherDhikrs.length >= MAX_CUSTOM_DHIKR_COUNT,
    hasInvalidField: fieldList.some(field => field.fieldProps.errorMessage),
    submitForm: () => {
      const name = fields.name.validate();
      const arabic = fields.arabic.validate();
      const transliteration = fields.transliteration.validate();
      const meaning = fields.meaning.validate();
      const target = fields.target.validate();
      if (
        name.isValid &&
        arabic.isValid &&
        transliteration.isValid &&
        meaning.isValid &&
        target.isValid
      ) {
        saving.mutate({
          id,
          name: name.value,
          arabic: arabic.value,
          transliteration: transliteration.value,
          meaning: meaning.value,
          target: target.value,
        });
      }
    },
    deleteRecord: async () => {
      await archiveCustomRecord(services, 'customDhikr', id);
      // The dhikr's detail screen is below the form.
      leaveGuard.closeForm(() => navigation.pop(2));
    },
  };
}
