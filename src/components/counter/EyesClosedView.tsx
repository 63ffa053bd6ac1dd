import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import AccessibleAction from './AccessibleAction';
import EyesClosedLock from './EyesClosedLock';
import TapArea from './TapArea';

interface EyesClosedViewProps {
  onTap: () => void;
  onExit: () => void;
}

/** A black tap area, under the lock that leaves it. */
const EyesClosedView: React.FC<EyesClosedViewProps> = ({onTap, onExit}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.fill, {backgroundColor: colors.eyesClosedBackground}]}>
      <TapArea onTap={onTap}>
        <AccessibleAction
          aria-label={t('counter.count')}
          onActivate={onTap}
          onAccessibilityEscape={onExit}
          style={styles.fill}
        />
      </TapArea>
      <EyesClosedLock onUnlock={onExit} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default EyesClosedView;
