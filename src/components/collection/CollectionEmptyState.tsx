import React from 'react';
import {useTranslation} from 'react-i18next';
import type {CollectionFilter} from '../../model/collection/collection';
import EmptyState from '../common/EmptyState';

interface CollectionEmptyStateProps {
  filter: CollectionFilter;
  hasFavourites: boolean;
  onClearQuery: () => void;
  onClearFilter: () => void;
}

const CollectionEmptyState: React.FC<CollectionEmptyStateProps> = ({
  filter,
  hasFavourites,
  onClearQuery,
  onClearFilter,
}) => {
  const {t} = useTranslation();
  if (filter === 'all') {
    return (
      <EmptyState
        icon="magnify"
        title={t('collection.noMatch.title')}
        message={t('collection.noMatch.message')}
        action={{title: t('collection.noMatch.action'), onPress: onClearQuery}}
      />
    );
  }
  const reason =
    filter === 'favourites' && !hasFavourites
      ? 'noFavourites'
      : 'noFilterMatch';
  return (
    <EmptyState
      icon={reason === 'noFavourites' ? 'heart-outline' : 'magnify'}
      title={t(`collection.${reason}.title`, {
        filter: t(`collection.filters.${filter}`),
      })}
      message={t(`collection.${reason}.message`)}
      action={{title: t(`collection.${reason}.action`), onPress: onClearFilter}}
    />
  );
};

export default CollectionEmptyState;
