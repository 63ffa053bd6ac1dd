import React from 'react';
import {useTranslation} from 'react-i18next';
import Hint from '../components/common/Hint';
import ScrollScreen from '../components/common/ScrollScreen';
import AccountGroups from '../components/sync/AccountGroups';
import GoalChoiceCard from '../components/sync/GoalChoiceCard';
import PendingSignInCard from '../components/sync/PendingSignInCard';
import SyncStatusCard from '../components/sync/SyncStatusCard';
import {useSync} from '../hooks/sync/useSync';

const SyncScreen: React.FC = () => {
  const {t} = useTranslation();
  const pendingSignIn = useSync(state => state.pendingSignIn);
  const userId = useSync(state => state.account?.userId);
  return (
    <ScrollScreen
      // The key resets the scroll offset and the dialogs for a question or a
      // new account.
      key={pendingSignIn ? 'question' : userId}
      title={t('sync.title')}>
      {pendingSignIn ? (
        <PendingSignInCard pendingSignIn={pendingSignIn} />
      ) : (
        <>
          <GoalChoiceCard />
          <SyncStatusCard />
          <AccountGroups />
        </>
      )}
      <Hint text={t('sync.privacy')} />
    </ScrollScreen>
  );
};

export default SyncScreen;
