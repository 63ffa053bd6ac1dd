import React from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import DhikrCounts from '../components/collection/DhikrCounts';
import FurtherOccasions from '../components/collection/FurtherOccasions';
import MeaningCard from '../components/collection/MeaningCard';
import RecitationCard from '../components/collection/RecitationCard';
import IconButton from '../components/common/IconButton';
import ScrollColumn from '../components/common/ScrollColumn';
import StackScreen from '../components/common/StackScreen';
import QueryResult from '../components/common/QueryResult';
import {useTheme} from '../contexts/ThemeContext';
import {
  useDhikrDetail,
  useSetFavourite,
} from '../hooks/collection/useDhikrDetail';
import {findDhikr} from '../model/collection/catalogue';
import type {RootScreenProps} from '../navigation/routes';

const DhikrDetailScreen: React.FC<RootScreenProps<'DhikrDetail'>> = ({
  navigation,
  route,
}) => {
  const {dhikrId} = route.params;
  const {t} = useTranslation();
  const {language} = useTheme();
  const detail = useDhikrDetail(dhikrId);
  const setFavourite = useSetFavourite(dhikrId);
  const dhikr = findDhikr(dhikrId);
  if (!dhikr) {
    throw new Error(`dhikrId "${dhikrId}" is not in the catalogue`);
  }

  const isFavourite = detail.isSuccess && detail.data.isFavourite;
  return (
    <StackScreen
      title={dhikr.titles[language]}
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
      footer={
        <Button
          title={t('collection.count')}
          onPress={() => navigation.navigate('Counter', {dhikrId})}
        />
      }>
      <ScrollColumn>
        <RecitationCard dhikr={dhikr} />
        <MeaningCard dhikr={dhikr} />
        <QueryResult query={detail}>
          {({todayCount, totalCount}) => (
            <DhikrCounts todayCount={todayCount} totalCount={totalCount} />
          )}
        </QueryResult>
        <FurtherOccasions occasions={dhikr.furtherOccasions} />
      </ScrollColumn>
    </StackScreen>
  );
};

export default DhikrDetailScreen;
