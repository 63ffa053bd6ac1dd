import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import NumberField from '../components/common/NumberField';
import TextField from '../components/common/TextField';
import LibraryFormScreen from '../components/library/LibraryFormScreen';
import {useDhikrForm} from '../hooks/library/useDhikrForm';
import {COMMON_TARGETS} from '../model/library/customRoutines';
import type {RootScreenProps} from '../navigation/routes';
import {spacing} from '../theme/spacing';
import {DHIKR_FONT_FAMILY} from '../theme/typography';

const DhikrFormScreen: React.FC<RootScreenProps<'DhikrForm'>> = props => {
  const {t} = useTranslation();
  const form = useDhikrForm(props);
  const {name, arabic, transliteration, meaning, target} = form.fields;
  const longTextProps = {
    multiline: true,
    autoCorrect: false,
    returnKeyType: 'default',
    submitBehavior: 'newline',
    style: styles.longText,
  } as const;
  return (
    <LibraryFormScreen kind="dhikr" form={form}>
      <TextField
        label={t('library.name')}
        hint={t('library.dhikr.nameHint')}
        {...name.fieldProps}
      />
      <TextField
        label={t('library.dhikr.arabic')}
        {...longTextProps}
        {...arabic.fieldProps}
        style={[styles.longText, styles.arabic]}
      />
      <TextField
        label={t('library.dhikr.pronunciation')}
        {...longTextProps}
        {...transliteration.fieldProps}
      />
      <TextField
        label={t('library.dhikr.meaning')}
        {...longTextProps}
        {...meaning.fieldProps}
      />
      <NumberField
        label={t('library.dhikr.target')}
        presets={COMMON_TARGETS}
        {...target.fieldProps}
      />
    </LibraryFormScreen>
  );
};

const styles = StyleSheet.create({
  longText: {
    minHeight: 76,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  arabic: {
    minHeight: 112,
    fontFamily: DHIKR_FONT_FAMILY,
    fontSize: 22,
    textAlign: 'right',
  },
});

export default DhikrFormScreen;
