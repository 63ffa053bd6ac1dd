import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useSubmission} from '../../hooks/common/useSubmission';
import {getTanzilNotice} from '../../model/settings/licences';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import LegalText from './LegalText';

const TANZIL_HOST = 'tanzil.net';

const TOPICS = [
  {topic: 'review', icon: 'translate'},
  {topic: 'hadith', icon: 'bookshelf'},
  {topic: 'quran', icon: 'book-open-variant'},
  {topic: 'position', icon: 'map-marker-outline'},
] as const;

const TextSources: React.FC = () => {
  const {t} = useTranslation();
  const {links} = useServices().dependencies;
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const {submit, hasFailed} = useSubmission();
  return (
    <>
      <ListGroup title={t('about.sources.title')}>
        {TOPICS.map(({topic, icon}) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`about.sources.${topic}.title`)}
            caption={t(`about.sources.${topic}.text`)}
          />
        ))}
        <ListRow
          icon="copyright"
          title={t('about.sources.tanzilNotice')}
          onPress={() => setIsNoticeOpen(true)}
        />
        <ListRow
          role="link"
          icon="web"
          title={TANZIL_HOST}
          accessory={
            <Icon name="open-in-new" size={18} color="textSecondary" />
          }
          onPress={() => submit(() => links.openUrl(`https://${TANZIL_HOST}`))}
        />
      </ListGroup>
      {hasFailed && (
        <Banner
          tone="error"
          message={t('about.sources.linkFailed', {host: TANZIL_HOST})}
        />
      )}
      {isNoticeOpen && (
        <Sheet
          title={t('about.sources.tanzilNotice')}
          onClose={() => setIsNoticeOpen(false)}>
          <Card>
            <LegalText>{getTanzilNotice()}</LegalText>
          </Card>
        </Sheet>
      )}
    </>
  );
};

export default TextSources;
