import React, {useEffect, useRef, useState} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {useScrollTouchFilter} from '../../hooks/counter/useScrollTouchFilter';
import {spacing} from '../../theme/spacing';
import EnterAnimation from '../common/EnterAnimation';
import ScrollColumn from '../common/ScrollColumn';
import CountStrip from './CountStrip';
import ScrollArrow from './ScrollArrow';

const FADE_HEIGHT = spacing.lg;
/** Less than the viewport, so that the cut line stays in view. */
const SCROLL_STEP_RATIO = 0.7;

interface ReadingScrollViewProps extends React.PropsWithChildren {
  /** Takes the available height, and adds the count strip below the text. */
  isExpanded: boolean;
  onOverflow?: () => void;
}

/**
 * Scrolls inside a `TapArea`. A text that is cut between two lines looks
 * complete, so the strip below a text that overflows has an arrow.
 */
const ReadingScrollView: React.FC<ReadingScrollViewProps> = ({
  isExpanded,
  onOverflow,
  children,
}) => {
  const scrollRef = useRef<ScrollView>(null);
  const {colors} = useTheme();
  const scrollTouchHandlers = useScrollTouchFilter();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isScrollable = contentHeight - viewportHeight > FADE_HEIGHT;
  const hasContentBelow =
    contentHeight - viewportHeight - scrollOffset > FADE_HEIGHT;

  useEffect(() => {
    if (isScrollable) {
      onOverflow?.();
    }
  }, [isScrollable, onOverflow]);

  const scrollText = (): void =>
    scrollRef.current?.scrollTo({
      y: hasContentBelow
        ? scrollOffset + viewportHeight * SCROLL_STEP_RATIO
        : 0,
    });

  return (
    <>
      <EnterAnimation style={isExpanded ? styles.expanded : styles.fitted}>
        <ScrollColumn
          ref={scrollRef}
          testID="dhikr-reading"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          scrollEventThrottle={16}
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.y)}
          {...scrollTouchHandlers}>
          <View style={styles.spaceAbove} />
          <View style={styles.texts}>{children}</View>
        </ScrollColumn>
        <View aria-hidden style={styles.fade}>
          <Svg width="100%" height={FADE_HEIGHT}>
            <Defs>
              <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
                <Stop
                  offset="0"
                  stopColor={colors.background}
                  stopOpacity={0}
                />
                <Stop
                  offset="1"
                  stopColor={colors.background}
                  stopOpacity={1}
                />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height={FADE_HEIGHT} fill="url(#fade)" />
          </Svg>
        </View>
      </EnterAnimation>
      {/* The arrow stays at the end of the text, where a further press would count. */}
      {isExpanded && (
        <CountStrip
          accessory={
            isScrollable && (
              <ScrollArrow
                hasContentBelow={hasContentBelow}
                onPress={scrollText}
              />
            )
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  expanded: {flex: 1},
  fitted: {flexShrink: 1},
  content: {gap: 0, paddingBottom: FADE_HEIGHT},
  texts: {gap: spacing.sm},
  // Centring a short text would put its source button where the user taps.
  spaceAbove: {flexGrow: 1, maxHeight: spacing.xxl},
  fade: {position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none'},
});

export default ReadingScrollView;
