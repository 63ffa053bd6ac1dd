import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useTitles} from '../../hooks/library/useTitles';
import {joinPhrases} from '../../i18n/joinPhrases';
import type {Counter} from '../../model/counter/counter';
import IconBadge from '../common/IconBadge';
import ListRow from '../common/ListRow';
import {ROW_ARTWORK_SIZE} from './TodayRow';

interface LastUsedRowProps {
  counter: Counter;
}

const LastUsedRow: React.FC<LastUsedRowProps> = ({counter}) => {
  const {t} = useTranslation();
  const {getCounterTitle} = useTitles();
  const {language} = useTheme();
  const navigation = useNavigation();
  const {dhikrId, label, count, target} = counter;

  const getCountText = (): string => {
    if (count === 0) {
      return t('home.startAgain');
    }
    return target !== null && count <= target
      ? t('common.countOfTotal', {value: count, total: target})
      : t('collection.repeatCount', {count});
  };
  const openCounter = (): void =>
    dhikrId === null
      ? navigation.navigate('GeneralCounter', {label})
      : navigation.navigate('Counter', {dhikrId});

  return (
    <ListRow
      testID="last-used"
      artwork={<IconBadge name="history" size={ROW_ARTWORK_SIZE} />}
      title={getCounterTitle(counter)}
      caption={joinPhrases([t('home.lastUsed'), getCountText()], language)}
      onPress={openCounter}
    />
  );
};

export default LastUsedRow;
