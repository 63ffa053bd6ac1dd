import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/spacing';
import AppText, {type AppTextProps} from '../common/AppText';

interface VerseTextProps extends AppTextProps {
  children: string;
}

/** Shows each line of `children`, which is one verse, as a paragraph. */
const VerseText: React.FC<VerseTextProps> = ({children, ...textProps}) => (
  <View style={styles.verses}>
    {children.split('\n').map((verse, index) => (
      <AppText key={index} selectable {...textProps}>
        {verse}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  verses: {gap: spacing.sm},
});

export default VerseText;
