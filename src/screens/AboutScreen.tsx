import React from 'react';
import {useTranslation} from 'react-i18next';
import AppIdentity from '../components/about/AppIdentity';
import LicenceList from '../components/about/LicenceList';
import PrivacyStatement from '../components/about/PrivacyStatement';
import TextSources from '../components/about/TextSources';
import ScrollScreen from '../components/common/ScrollScreen';

const AboutScreen: React.FC = () => {
  const {t} = useTranslation();
  return (
    <ScrollScreen title={t('settings.about')}>
      <AppIdentity />
      <PrivacyStatement />
      <TextSources />
      <LicenceList />
    </ScrollScreen>
  );
};

export default AboutScreen;
