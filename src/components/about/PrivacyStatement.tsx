import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import LinkRow from './LinkRow';

const TOPICS = [
  {topic: 'tracking', icon: 'eye-off-outline'},
  {topic: 'device', icon: 'cellphone'},
  {topic: 'location', icon: 'map-marker-outline'},
  {topic: 'sync', icon: 'cloud-outline'},
  {topic: 'deletion', icon: 'delete-outline'},
] as const;

const PrivacyStatement: React.FC = () => {
  const {t} = useTranslation();
  const {privacyPolicyUrl} = useServices().dependencies;
  return (
    <ListGroup title={t('about.privacy.title')}>
      {TOPICS.map(({topic, icon}) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`about.privacy.${topic}.title`)}
          caption={t(`about.privacy.${topic}.text`)}
        />
      ))}
      {privacyPolicyUrl !== null && (
        <LinkRow
          icon="shield-lock-outline"
          title={t('about.privacy.policy')}
          url={privacyPolicyUrl}
        />
      )}
    </ListGroup>
  );
};

export default PrivacyStatement;
