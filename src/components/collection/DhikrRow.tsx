import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {isolateText} from '../../i18n/textDirection';
import type {Dhikr} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Tag from '../common/Tag';
import Touchable, {type TouchableProps} from '../common/Touchable';
import DhikrPreview from './DhikrPreview';

interface DhikrRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  dhikr: Dhikr;
  title: string;
  /** Follows the title, or goes below it when both do not fit. */
  accessory?: React.ReactNode;
  /** Stays beside the title, which wraps instead. */
  trailingIcon?: React.ReactNode;
}

const DhikrRow: React.FC<DhikrRowProps> = ({
  dhikr,
  title,
  accessory,
  trailingIcon,
  ...touchableProps
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  return (
    <Touchable aria-label={title} style={styles.row} {...touchableProps}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.title}>
            {isolateText(title, language)}
          </AppText>
          {dhikr.isCustom && <Tag title={t('library.mine')} />}
          {accessory}
        </View>
        {trailingIcon}
      </View>
      <DhikrPreview dhikr={dhikr} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
});

export default DhikrRow;
