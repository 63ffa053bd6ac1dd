import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {formatNumber} from '../../i18n/formatNumber';
import {BEAD_COUNT} from '../../model/beads';
import {getRound} from '../../model/counter';
import AppText from '../AppText';
import BeadRing from '../BeadRing';
import RingNumber from '../RingNumber';
import AccessibleAction from './AccessibleAction';

const MAX_RING_SIZE = 420;

interface CountRingProps {
  count: number;
  target: number | null;
  /** Leaves more of the screen to a long text. */
  isSmall: boolean;
  /** Screen readers count by activating the ring. */
  onTap: () => void;
}

const CountRing: React.FC<CountRingProps> = ({
  count,
  target,
  isSmall,
  onTap,
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const {width, height} = useWindowDimensions();
  const size = Math.round(
    Math.min(
      MAX_RING_SIZE,
      width * 0.81,
      height * (isSmall ? 0.19 : 0.44) - (isSmall ? 0 : 56),
    ),
  );
  const roundLength = target ?? BEAD_COUNT;
  const {roundNumber, countInRound} = getRound(count, roundLength);
  const isLaterRound = target !== null && roundNumber > 1;
  const spokenValue =
    target === null || isLaterRound
      ? formatNumber(count, language)
      : t('common.countOfTotal', {value: count, total: target});

  return (
    <AccessibleAction
      aria-label={t('counter.count')}
      aria-valuetext={spokenValue}
      onActivate={onTap}
      style={styles.ring}>
      <BeadRing size={size} count={countInRound} target={roundLength}>
        <RingNumber testID="count-value" value={count} ringSize={size} />
        {isLaterRound && !isSmall && (
          <AppText variant="label" color="primary" isCompact>
            {t('counter.round', {value: roundNumber})}
          </AppText>
        )}
        {target !== null && (
          <AppText
            variant={isSmall ? 'small' : 'body'}
            color="textSecondary"
            isCompact>
            {isLaterRound
              ? t('common.countOfTotal', {value: countInRound, total: target})
              : t('common.ofTotal', {total: target})}
          </AppText>
        )}
      </BeadRing>
    </AccessibleAction>
  );
};

const styles = StyleSheet.create({
  ring: {alignSelf: 'center'},
});

export default CountRing;
