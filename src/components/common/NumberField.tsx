import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {formatEditableNumber, formatNumber} from '../../i18n/formatNumber';
import {parseAmount} from '../../model/userInput';
import {spacing} from '../../theme/spacing';
import Chip from './Chip';
import ChipGroup from './ChipGroup';
import TextField, {type TextFieldProps} from './TextField';

interface NumberFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Common values, offered below the field. */
  presets: number[];
}

const NumberField: React.FC<NumberFieldProps> = ({presets, ...fieldProps}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const amount = parseAmount(fieldProps.value);
  return (
    <View style={styles.field}>
      <TextField
        inputMode="numeric"
        selectTextOnFocus
        // Without a label, iOS shows an English "Done" above the number pad.
        inputAccessoryViewButtonLabel={t('common.done')}
        {...fieldProps}
      />
      {presets.length > 0 && (
        <ChipGroup>
          {presets.map(preset => (
            <Chip
              key={preset}
              isStretched
              title={formatNumber(preset, locale)}
              isSelected={amount.isValid && amount.value === preset}
              onPress={() =>
                fieldProps.onChangeText(formatEditableNumber(preset, locale))
              }
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.md},
});

export default NumberField;
