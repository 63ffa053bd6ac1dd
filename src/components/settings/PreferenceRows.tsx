import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDeviceSetting,
  useSyncedSetting,
} from '../../hooks/settings/useSettings';
import {LANGUAGES, type Language} from '../../model/settings/language';
import {APPEARANCES, ARABIC_TEXT_SIZES} from '../../model/settings/settings';
import ArabicText from '../common/ArabicText';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';
import ChoiceRow from './ChoiceRow';

// Each language is named in itself, so that it is readable in any interface language.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  ar: 'العربية',
};

const ARABIC_SAMPLE = 'سُبْحَانَ اللَّهِ';

const PreferenceRows: React.FC = () => {
  const {t} = useTranslation();
  const [language, setLanguage] = useSyncedSetting('language');
  const [appearance, setAppearance] = useDeviceSetting('appearance');
  const [textSize, setTextSize] = useDeviceSetting('arabicTextSize');
  const [hapticsOn, setHapticsOn] = useDeviceSetting('hapticsOn');
  const [soundOn, setSoundOn] = useDeviceSetting('soundOn');
  return (
    <>
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGES}
        selectedOption={language}
        getOptionTitle={option => LANGUAGE_NAMES[option]}
        onSelect={setLanguage}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.appearance')}
        options={APPEARANCES}
        selectedOption={appearance}
        getOptionTitle={option => t(`settings.appearances.${option}`)}
        onSelect={setAppearance}
      />
      <ChoiceRow
        icon="format-size"
        title={t('settings.arabicTextSize')}
        options={ARABIC_TEXT_SIZES}
        selectedOption={textSize}
        getOptionTitle={option => t(`settings.arabicTextSizes.${option}`)}
        onSelect={setTextSize}
        preview={
          <Card isTinted>
            <ArabicText>{ARABIC_SAMPLE}</ArabicText>
          </Card>
        }
      />
      <SwitchRow
        icon="vibrate"
        title={t('settings.haptics')}
        isOn={hapticsOn}
        onChange={setHapticsOn}
      />
      <SwitchRow
        icon="volume-high"
        title={t('settings.sound')}
        caption={t('settings.soundCaption')}
        isOn={soundOn}
        onChange={setSoundOn}
      />
    </>
  );
};

export default PreferenceRows;
