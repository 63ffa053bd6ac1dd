import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTapHandlers} from '../../hooks/counter/useTapHandlers';

interface TapAreaProps extends React.PropsWithChildren {
  onTap: () => void;
}

/** Fills its parent and counts every finger, except on a `Touchable`. */
const TapArea: React.FC<TapAreaProps> = ({onTap, children}) => (
  <View
    testID="tap-area"
    collapsable={false}
    style={styles.area}
    {...useTapHandlers(onTap)}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  area: {flex: 1},
});

export default TapArea;
