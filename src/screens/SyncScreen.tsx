import React from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../components/common/Banner';
import ScrollScreen from '../components/common/ScrollScreen';
import AccountGroups from '../components/sync/AccountGroups';
import HistoryChoiceCard from '../components/sync/HistoryChoiceCard';
import SyncStatusCard from '../components/sync/SyncStatusCard';
import {useSync} from '../hooks/sync/useSync';

const SyncScreen: React.FC = () => {
  const {t} = useTranslation();
  const needsChoice = useSync(state => state.pendingSignIn !== null);
  return (
    <ScrollScreen
      // The key resets the scroll offset, so the question starts in view.
      key={String(needsChoice)}
      title={t('sync.title')}>
      {needsChoice ? <HistoryChoiceCard /> : <SyncStatusCard />}
      <AccountGroups />
      <Banner icon="shield-lock-outline" message={t('sync.privacy')} />
    </ScrollScreen>
  );
};

export default SyncScreen;
