import React from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../components/Banner';
import ScrollColumn from '../components/ScrollColumn';
import StackScreen from '../components/StackScreen';
import AccountGroups from '../components/sync/AccountGroups';
import HistoryChoiceCard from '../components/sync/HistoryChoiceCard';
import SyncStatusCard from '../components/sync/SyncStatusCard';
import {useSync} from '../hooks/useSync';

const SyncScreen: React.FC = () => {
  const {t} = useTranslation();
  const needsChoice = useSync(state => state.pendingSignIn !== null);
  return (
    <StackScreen title={t('sync.title')}>
      {/* The key resets the scroll offset, so the question starts in view. */}
      <ScrollColumn reachesBottomEdge key={String(needsChoice)}>
        {needsChoice ? <HistoryChoiceCard /> : <SyncStatusCard />}
        <AccountGroups />
        <Banner icon="shield-lock-outline" message={t('sync.privacy')} />
      </ScrollColumn>
    </StackScreen>
  );
};

export default SyncScreen;
