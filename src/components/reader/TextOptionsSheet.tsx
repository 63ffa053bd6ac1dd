import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useTextParts} from '../../hooks/reader/useTextParts';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {ARABIC_TEXT_SIZES, type TextPart} from '../../model/settings/settings';
import {radius, spacing} from '../../theme/spacing';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ListGroup from '../common/ListGroup';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';

const TextSizeStepper: React.FC = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [textSize, setTextSize] = useDeviceSetting('arabicTextSize');
  const sizeIndex = ARABIC_TEXT_SIZES.indexOf(textSize);
  const getDotStyle = (index: number): ViewStyle => {
    const fillColor = index < sizeIndex ? colors.primary : colors.track;
    return {
      width: 8 + index * 4,
      backgroundColor: index === sizeIndex ? colors.highlight : fillColor,
    };
  };
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('reader.smallerText')}
        color="primary"
        backgroundColor="surfaceTinted"
        disabled={sizeIndex === 0}
        onPress={() => setTextSize(ARABIC_TEXT_SIZES[sizeIndex - 1])}
      />
      <View
        accessible
        role="img"
        aria-label={t(`settings.arabicTextSizes.${textSize}`)}
        style={styles.dots}>
        {ARABIC_TEXT_SIZES.map((size, index) => (
          <View key={size} style={[styles.dot, getDotStyle(index)]} />
        ))}
      </View>
      <IconButton
        icon="plus"
        label={t('reader.largerText')}
        color="primary"
        backgroundColor="surfaceTinted"
        disabled={sizeIndex === ARABIC_TEXT_SIZES.length - 1}
        onPress={() => setTextSize(ARABIC_TEXT_SIZES[sizeIndex + 1])}
      />
    </Card>
  );
};

interface TextOptionsSheetProps {
  onClose: () => void;
}

const TextOptionsSheet: React.FC<TextOptionsSheetProps> = ({onClose}) => {
  const {t} = useTranslation();
  const {availableParts, visibleParts} = useTextParts();
  const [hiddenParts, setHiddenParts] = useDeviceSetting('hiddenTextParts');
  const setIsVisible = (part: TextPart, isVisible: boolean): void => {
    const otherParts = hiddenParts.filter(
      other => other !== part && !visibleParts.includes(other),
    );
    setHiddenParts(isVisible ? otherParts : [...otherParts, part]);
  };
  return (
    <Sheet title={t('reader.text')} onClose={onClose}>
      <TextSizeStepper />
      <ListGroup>
        {availableParts.map(part => (
          <SwitchRow
            key={part}
            title={t(`reader.parts.${part}`)}
            isOn={visibleParts.includes(part)}
            disabled={visibleParts.every(visiblePart => visiblePart === part)}
            onChange={isOn => setIsVisible(part, isOn)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  dots: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  dot: {aspectRatio: 1, borderRadius: radius.full},
});

export default TextOptionsSheet;
