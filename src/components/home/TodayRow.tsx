import React from 'react';
import {useTranslation} from 'react-i18next';
import {useItemPresenter} from '../../hooks/home/useItemPresenter';
import type {TodayItem} from '../../model/home/dayPlan';
import BeadRing from '../common/BeadRing';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

export const ROW_ARTWORK_SIZE = 42;
const ROW_BEAD_COUNT = 14;

interface TodayRowProps {
  item: TodayItem;
}

const TodayRow: React.FC<TodayRowProps> = ({item}) => {
  const {t} = useTranslation();
  const {title, caption, icon, progress, open} = useItemPresenter()(item);
  const {isCompleted, isCurrent} = item;
  return (
    <ListRow
      artwork={
        <BeadRing
          size={ROW_ARTWORK_SIZE}
          count={(isCompleted ? 1 : progress) * ROW_BEAD_COUNT}
          target={ROW_BEAD_COUNT}>
          <Icon
            name={isCompleted ? 'check-bold' : icon}
            size={18}
            color="primary"
          />
        </BeadRing>
      }
      title={title}
      caption={caption}
      tag={isCurrent && !isCompleted ? t('home.routines.now') : undefined}
      onPress={open}
    />
  );
};

export default TodayRow;
