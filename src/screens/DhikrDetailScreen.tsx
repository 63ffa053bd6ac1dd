import React from 'react';
import {useTranslation} from 'react-i18next';
import DetailActions from '../components/collection/DetailActions';
import DhikrCounts from '../components/collection/DhikrCounts';
import FurtherOccasions from '../components/collection/FurtherOccasions';
import MeaningCard from '../components/collection/MeaningCard';
import OccasionTags from '../components/collection/OccasionTags';
import RecitationCard from '../components/collection/RecitationCard';
import IconButton from '../components/common/IconButton';
import ScrollColumn from '../components/common/ScrollColumn';
import StackScreen from '../components/common/StackScreen';
import QueryResult from '../components/common/QueryResult';
import CustomDhikrCard from '../components/library/CustomDhikrCard';
import MissingItemScreen from '../components/library/MissingItemScreen';
import GoalList from '../components/longTermGoal/GoalList';
import SubjectReminders from '../components/reminder/SubjectReminders';
import {useTheme} from '../contexts/ThemeContext';
import {
  useDhikrDetail,
  useSetFavourite,
} from '../hooks/collection/useDhikrDetail';
import {useLibrary} from '../hooks/library/useLibrary';
import {isolateText} from '../i18n/textDirection';
import {getEntryTitles, listOccasions} from '../model/collection/dhikr';
import type {RootScreenProps} from '../navigation/routes';

const DhikrDetailScreen: React.FC<RootScreenProps<'DhikrDetail'>> = ({
  route,
}) => {
  const {dhikrId, occasionId} = route.params;
  const {t} = useTranslation();
  const {language} = useTheme();
  const detail = useDhikrDetail(dhikrId);
  const setFavourite = useSetFavourite(dhikrId);
  const library = useLibrary();
  const entry = library.findOccasion(occasionId ?? dhikrId);
  if (!entry || !library.isDhikrAvailable(dhikrId)) {
    return <MissingItemScreen kind="dhikr" />;
  }

  const {dhikr, occasion} = entry;
  const occasionTarget =
    occasionId === undefined ? undefined : occasion.repeatCount ?? undefined;
  const isFavourite = detail.isSuccess && detail.data.isFavourite;
  return (
    <StackScreen
      title={isolateText(getEntryTitles(entry)[language], language)}
      headerAction={
        <IconButton
          role="switch"
          aria-checked={isFavourite}
          icon={isFavourite ? 'heart' : 'heart-outline'}
          color={isFavourite ? 'primary' : 'text'}
          label={t('collection.favourite')}
          disabled={!detail.isSuccess}
          onPress={() => setFavourite(!isFavourite)}
        />
      }
      footer={<DetailActions entry={entry} occasionTarget={occasionTarget} />}>
      <ScrollColumn>
        {dhikr.isCustom ? (
          <CustomDhikrCard dhikr={dhikr} />
        ) : (
          <>
            <OccasionTags occasion={occasion} />
            <RecitationCard dhikr={dhikr} />
            <MeaningCard dhikr={dhikr} occasion={occasion} />
          </>
        )}
        <QueryResult query={detail}>
          {({recentDays, totalCount}) => (
            <DhikrCounts recentDays={recentDays} totalCount={totalCount} />
          )}
        </QueryResult>
        <GoalList dhikrId={dhikrId} />
        <SubjectReminders
          subject={{kind: 'dhikr', id: dhikrId}}
          title={t('reminders.practice.title')}
        />
        <FurtherOccasions
          occasions={listOccasions(dhikr).filter(({id}) => id !== occasion.id)}
        />
      </ScrollColumn>
    </StackScreen>
  );
};

export default DhikrDetailScreen;
