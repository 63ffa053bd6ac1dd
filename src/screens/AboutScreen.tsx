import React from 'react';
import {useTranslation} from 'react-i18next';
import AppIdentity from '../components/about/AppIdentity';
import LicenceList from '../components/about/LicenceList';
import PrivacyStatement from '../components/about/PrivacyStatement';
import TextSources from '../components/about/TextSources';
import ScrollColumn from '../components/ScrollColumn';
import StackScreen from '../components/StackScreen';

const AboutScreen: React.FC = () => {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('settings.about')}>
      <ScrollColumn reachesBottomEdge>
        <AppIdentity />
        <PrivacyStatement />
        <TextSources />
        <LicenceList />
      </ScrollColumn>
    </StackScreen>
  );
};

export default AboutScreen;
