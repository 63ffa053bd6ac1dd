import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {spacing} from '../../theme/spacing';
import AppText from './AppText';
import DisclosureIcon from './DisclosureIcon';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import Tag from './Tag';
import Touchable, {type TouchableProps} from './Touchable';

export interface ListRowProps
  extends Pick<
    TouchableProps,
    'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'
  > {
  title: string;
  icon?: IconName;
  /** Replaces `icon`, and emphasizes the title. */
  artwork?: React.ReactNode;
  /** A status after the title; it wraps below when both do not fit. */
  tag?: string;
  caption?: string;
  value?: string;
  isDestructive?: boolean;
  /** False inside a `CardSegment`, which draws the divider. */
  hasDivider?: boolean;
  /** Replaces the chevron of a pressable row. */
  accessory?: React.ReactNode;
  onPress?: () => void;
}

const ListRow: React.FC<ListRowProps> = ({
  title,
  icon,
  artwork,
  tag,
  caption,
  value,
  isDestructive = false,
  hasDivider = true,
  onPress,
  accessory = onPress && <DisclosureIcon />,
  ...controlProps
}) => {
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  const isParagraph =
    caption !== undefined && value === undefined && !accessory;
  const valueText = value !== undefined && (
    <AppText
      color="textSecondary"
      align={isLargeText ? 'start' : 'end'}
      style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {/* Large text needs the icon's width to keep long words whole. */}
      {!isLargeText && artwork}
      {icon && !isLargeText && (
        <IconBadge
          name={icon}
          color={isDestructive ? 'danger' : 'primary'}
          backgroundColor={isDestructive ? 'dangerSurface' : 'surfaceTinted'}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText
            variant={artwork ? 'bodyStrong' : 'body'}
            color={isDestructive ? 'danger' : 'text'}
            style={styles.title}>
            {title}
          </AppText>
          {tag !== undefined && <Tag title={tag} />}
        </View>
        {isLargeText && valueText}
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {!isLargeText && valueText}
      {accessory}
    </>
  );

  return (
    <View
      style={hasDivider && [styles.divider, {borderTopColor: colors.divider}]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row} {...controlProps}>
          {content}
        </Touchable>
      ) : (
        <View
          accessible={!accessory}
          style={[styles.row, isParagraph && styles.paragraph]}
          testID={controlProps.testID}>
          {content}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  divider: {borderTopWidth: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: 10,
  },
  paragraph: {alignItems: 'flex-start', paddingVertical: spacing.md},
  texts: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {flexShrink: 1},
  value: {maxWidth: '45%'},
});

export default ListRow;
