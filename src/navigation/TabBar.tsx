import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type Role,
  type ViewProps,
} from 'react-native';
import AppText from '../components/common/AppText';
import Icon, {type IconName} from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import {useTheme} from '../contexts/ThemeContext';
import {MAX_CONTENT_WIDTH, spacing} from '../theme/spacing';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<
  keyof TabParamList,
  {selected: IconName; idle: IconName}
> = {
  Home: {selected: 'home-variant', idle: 'home-variant-outline'},
  Collection: {
    selected: 'book-open-page-variant',
    idle: 'book-open-page-variant-outline',
  },
  History: {selected: 'calendar-month', idle: 'calendar-month-outline'},
  Settings: {selected: 'cog', idle: 'cog-outline'},
};

/** Keeps the longest label inside a quarter of 320 pt. */
const MAX_LABEL_FONT_SCALE = 1.15;

// iOS has no trait for a tab: VoiceOver reads the buttons of a tab bar as tabs.
const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_ROLE: ViewProps['accessibilityRole'] =
  Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const TabBar: React.FC<BottomTabBarProps> = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const barStyle = {
    paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs),
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          const selectTab = (): void => {
            // Lists scroll to their top when their tab is pressed again.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              testID={`tab-${name.toLowerCase()}`}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}>
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']}
                size={24}
                color={color}
              />
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {alignItems: 'center', borderTopWidth: 1},
  tabs: {flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});

export default TabBar;
