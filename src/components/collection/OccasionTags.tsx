import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {listOccasionLabels} from '../../i18n/descriptions';
import type {Occasion} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import Tag from '../common/Tag';

interface OccasionTagsProps {
  occasion: Occasion;
}

/** When and how often the dhikr is said. */
const OccasionTags: React.FC<OccasionTagsProps> = ({occasion}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const labels = listOccasionLabels(occasion, t, language);
  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {labels.map(label => (
        <Tag key={label} title={label} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default OccasionTags;
