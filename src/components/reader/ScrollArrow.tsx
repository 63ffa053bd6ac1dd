import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import IconBadge from '../common/IconBadge';
import Touchable from '../common/Touchable';

/** Leaves a margin in a strip that is only as high as the touch target. */
const BADGE_SIZE = 36;

interface ScrollArrowProps {
  /** False at the end of the text, where the arrow points to its start. */
  hasContentBelow: boolean;
  onPress: () => void;
}

const ScrollArrow: React.FC<ScrollArrowProps> = ({
  hasContentBelow,
  onPress,
}) => {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t(
        hasContentBelow ? 'counter.scrollDown' : 'counter.scrollToStart',
      )}
      onPress={onPress}
      style={styles.button}>
      <IconBadge
        name={hasContentBelow ? 'chevron-double-down' : 'chevron-double-up'}
        size={BADGE_SIZE}
        isRound
        color="onPrimary"
        backgroundColor="primary"
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});

export default ScrollArrow;
