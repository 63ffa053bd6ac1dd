import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncPrompt} from '../../hooks/sync/useSync';
import IconBadge from '../common/IconBadge';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import {STATUS_ICONS} from './statusIcons';

/** Leads from Home to the sync screen while sync needs the user. */
const SyncPromptCard: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const prompt = useSyncPrompt();
  if (!prompt) {
    return null;
  }
  const isGoalConflict = prompt === 'goalConflict';
  return (
    <ListGroup>
      <ListRow
        testID="sync-prompt"
        artwork={
          <IconBadge
            name={isGoalConflict ? 'flag-outline' : STATUS_ICONS[prompt]}
            size={40}
          />
        }
        title={t(
          isGoalConflict ? 'sync.goalChoice.title' : `sync.titles.${prompt}`,
        )}
        caption={t(`sync.prompts.${prompt}`)}
        onPress={() => navigation.navigate('Sync')}
      />
    </ListGroup>
  );
};

export default SyncPromptCard;
