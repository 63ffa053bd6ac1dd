import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getTanzilNotice} from '../../model/settings/licences';
import Card from '../common/Card';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import LegalText from './LegalText';
import LinkRow from './LinkRow';

const TOPICS = [
  {topic: 'selection', icon: 'playlist-check'},
  {topic: 'review', icon: 'translate'},
  {topic: 'hadith', icon: 'bookshelf'},
  {topic: 'quran', icon: 'book-open-variant'},
  {topic: 'position', icon: 'map-marker-outline'},
] as const;

const TextSources: React.FC = () => {
  const {t} = useTranslation();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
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
        <LinkRow icon="web" title="tanzil.net" url="https://tanzil.net" />
      </ListGroup>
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
