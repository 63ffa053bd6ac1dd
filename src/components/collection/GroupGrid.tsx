import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useDisplay} from '../../contexts/DisplayContext';
import {useTheme} from '../../contexts/ThemeContext';
import {listGroups, type GroupId} from '../../model/collection/groups';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/spacing';
import {MAX_FONT_SCALE} from '../../theme/typography';
import AppText from '../common/AppText';
import Card from '../common/Card';
import type {IconName} from '../common/Icon';
import IconBadge from '../common/IconBadge';
import Touchable from '../common/Touchable';

const GROUP_ICONS: Record<GroupId, IconName> = {
  'daily-routines': 'weather-sunset',
  'purification-and-mosque': 'water-outline',
  prayer: 'mosque',
  'home-and-food': 'home-outline',
  hardship: 'shield-outline',
  'illness-and-death': 'heart-pulse',
  'family-and-people': 'account-group-outline',
  nature: 'weather-pouring',
  travel: 'airplane',
  'hajj-and-umra': 'cube-outline',
  'praise-and-forgiveness': 'star-four-points-outline',
  supplications: 'book-open-page-variant-outline',
};

/** Fits the longest word of a short title at the default text size. */
const MIN_CELL_WIDTH = 66;
const HORIZONTAL_INSETS = 2 * (spacing.lg + spacing.xs);
/** Each divides the twelve groups into full rows. */
const COLUMN_COUNTS = [6, 4, 3];

const GroupGrid: React.FC = () => {
  const {language} = useTheme();
  const navigation = useNavigation();
  const {useFontScale} = useDisplay();
  const cellWidth = MIN_CELL_WIDTH * Math.min(useFontScale(), MAX_FONT_SCALE);
  const width =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) -
    HORIZONTAL_INSETS;
  const columnCount =
    COLUMN_COUNTS.find(count => count * cellWidth <= width) ?? 2;
  return (
    <Card style={styles.grid}>
      {listGroups().map(({id, shortTitles}) => (
        <Touchable
          key={id}
          testID={`group-${id}`}
          onPress={() => navigation.navigate('DhikrGroup', {groupId: id})}
          style={[styles.cell, {width: `${Math.floor(100 / columnCount)}%`}]}>
          <IconBadge name={GROUP_ICONS[id]} size={42} isRound />
          <AppText variant="small" align="center">
            {shortTitles[language]}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: {alignItems: 'center', gap: spacing.xs, paddingVertical: 6},
});

export default React.memo(GroupGrid);
