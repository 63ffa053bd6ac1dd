import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLargeText} from '../../hooks/common/useLargeText';
import {radius, spacing} from '../../theme/spacing';
import AppTextInput from '../common/AppTextInput';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

const SearchField: React.FC<SearchFieldProps> = ({query, onChangeQuery}) => {
  const {t} = useTranslation();
  const isLargeText = useLargeText();
  return (
    <Card style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        testID="search-input"
        role="searchbox"
        aria-label={t('collection.search')}
        placeholder={t(
          isLargeText
            ? 'collection.shortSearchPlaceholder'
            : 'collection.searchPlaceholder',
        )}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('collection.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radius.md,
  },
  input: {flex: 1, minWidth: 0, minHeight: 48},
});

export default SearchField;
