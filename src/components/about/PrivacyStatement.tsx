import React from 'react';
import {useTranslation} from 'react-i18next';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

const TOPICS = [
  {topic: 'tracking', icon: 'eye-off-outline'},
  {topic: 'device', icon: 'cellphone'},
  {topic: 'sync', icon: 'cloud-outline'},
  {topic: 'deletion', icon: 'delete-outline'},
] as const;

const PrivacyStatement: React.FC = () => {
  const {t} = useTranslation();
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
    </ListGroup>
  );
};

export default PrivacyStatement;
