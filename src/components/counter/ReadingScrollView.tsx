import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {useScrollTouchFilter} from '../../hooks/counter/useScrollTouchFilter';
import {spacing} from '../../theme/spacing';
import Icon from '../common/Icon';
import ScrollColumn from '../common/ScrollColumn';

const FADE_HEIGHT = spacing.lg;

/**
 * Scrolls inside a `TapArea`. A text that is cut between two lines looks
 * complete, so an arrow shows while content remains below.
 */
const ReadingScrollView: React.FC<React.PropsWithChildren> = ({children}) => {
  const {colors} = useTheme();
  const scrollTouchHandlers = useScrollTouchFilter();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasContentBelow =
    contentHeight - viewportHeight - scrollOffset > FADE_HEIGHT;

  return (
    <>
      <ScrollColumn
        testID="dhikr-reading"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.y)}
        {...scrollTouchHandlers}>
        {children}
      </ScrollColumn>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height={FADE_HEIGHT}>
          <Defs>
            <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={FADE_HEIGHT} fill="url(#fade)" />
        </Svg>
        {hasContentBelow && (
          <View testID="content-below-indicator" style={styles.indicator}>
            <Icon name="chevron-double-down" color="textSecondary" />
          </View>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingBottom: FADE_HEIGHT},
  fade: {position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none'},
  indicator: {position: 'absolute', top: FADE_HEIGHT, end: spacing.xl},
});

export default ReadingScrollView;
