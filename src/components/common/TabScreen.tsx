import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/spacing';
import AppText from './AppText';
import Column from './Column';

interface TabScreenProps extends React.PropsWithChildren {
  title: string;
  headerAction?: React.ReactNode;
}

/** The frame of a tab: safe area and a large title. */
const TabScreen: React.FC<TabScreenProps> = ({
  title,
  headerAction,
  children,
}) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top + spacing.md}]}>
      <Column style={styles.header}>
        <AppText
          role="heading"
          variant="largeTitle"
          isCompact
          style={styles.title}>
          {title}
        </AppText>
        {headerAction}
      </Column>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.sm,
  },
  title: {flex: 1, paddingStart: spacing.xs},
});

export default TabScreen;
