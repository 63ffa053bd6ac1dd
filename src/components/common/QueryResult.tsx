import type {UseQueryResult} from '@tanstack/react-query';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useTheme} from '../../contexts/ThemeContext';
import {spacing} from '../../theme/spacing';
import EmptyState from './EmptyState';

// Most loads finish sooner, and then no spinner flashes.
const SPINNER_DELAY_MS = 300;

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>;
  children?: (data: Data) => React.ReactNode;
}

/** Shows the loading state, the error state or the content of `query`. */
function QueryResult<Data>({
  query,
  children,
}: QueryResultProps<Data>): React.ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  switch (query.status) {
    case 'success':
      return children?.(query.data);
    case 'error':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.errors.loadTitle')}
          message={t('common.errors.loadMessage')}
          action={{title: t('common.tryAgain'), onPress: () => query.refetch()}}
        />
      );
    case 'pending':
      return (
        <Animated.View
          entering={FadeIn.delay(SPINNER_DELAY_MS)}
          style={styles.loading}>
          {/* React Native does not map `aria-label` on this component. */}
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            color={colors.primary}
          />
        </Animated.View>
      );
  }
}

const styles = StyleSheet.create({
  loading: {flexGrow: 1, justifyContent: 'center', padding: spacing.xxl},
});

export default QueryResult;
