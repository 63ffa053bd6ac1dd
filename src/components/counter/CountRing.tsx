import React, {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useCount} from '../../contexts/CountContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useCountText} from '../../hooks/counter/useCountText';
import {formatNumber} from '../../i18n/formatNumber';
import {BEAD_COUNT} from '../../model/counter/beads';
import {getRound} from '../../model/counter/counter';
import AppText from '../common/AppText';
import BeadRing from '../common/BeadRing';
import RingNumber from '../common/RingNumber';
import AccessibleAction from './AccessibleAction';
import TargetCaption from './TargetCaption';

const MAX_RING_SIZE = 440;
/** Of the window's height. A text that leaves less goes to the reader. */
const MIN_RING_HEIGHT_RATIO = 0.23;
/** A smaller ring has room for one short line below its number. */
const SMALL_RING_SIZE = 190;

/** Takes the height that the text above it leaves, within limits. */
const CountRing: React.FC = () => {
  const {count, target, onTap} = useCount();
  const {t} = useTranslation();
  const {locale} = useTheme();
  const label = useMemo(() => t('counter.count'), [t]);
  const {width, height} = useWindowDimensions();
  const maxSize = Math.min(MAX_RING_SIZE, width * 0.81);
  const [size, setSize] = useState(maxSize);
  const isSmall = size < SMALL_RING_SIZE;
  const captionVariant = isSmall ? 'small' : 'body';

  const roundLength = target ?? BEAD_COUNT;
  const {roundNumber, countInRound} = getRound(count, roundLength);
  const getRoundText = useCountText('common.countOfTotal', roundLength);
  const isLaterRound = target !== null && roundNumber > 1;
  const spokenValue =
    target === null || isLaterRound
      ? formatNumber(count, locale)
      : getRoundText(count);

  return (
    <AccessibleAction
      aria-label={label}
      aria-valuetext={spokenValue}
      onActivate={onTap}
      onLayout={event => setSize(Math.floor(event.nativeEvent.layout.height))}
      style={[
        styles.ring,
        {flexBasis: height * MIN_RING_HEIGHT_RATIO, maxHeight: maxSize},
      ]}>
      <BeadRing size={size} count={countInRound} target={roundLength}>
        <RingNumber testID="count-value" value={count} ringSize={size} />
        {isLaterRound && !isSmall && (
          <AppText variant="label" color="primary" isCompact>
            {t('counter.round', {value: roundNumber})}
          </AppText>
        )}
        {isLaterRound && (
          <AppText variant={captionVariant} color="textSecondary" isCompact>
            {getRoundText(countInRound)}
          </AppText>
        )}
        {target !== null && !isLaterRound && (
          <TargetCaption target={target} variant={captionVariant} />
        )}
      </BeadRing>
    </AccessibleAction>
  );
};

const styles = StyleSheet.create({
  ring: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});

export default CountRing;
