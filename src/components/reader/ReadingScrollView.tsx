import React, {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {useScrollTouchFilter} from '../../hooks/counter/useScrollTouchFilter';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/spacing';
import IconButton from '../common/IconButton';
import ScrollColumn from '../common/ScrollColumn';

const FADE_HEIGHT = spacing.lg;
/** Less than the viewport, so that the cut line stays in view. */
const SCROLL_STEP_RATIO = 0.7;

interface ReadingScrollViewProps extends React.PropsWithChildren {
  onOverflow?: () => void;
}

/**
 * Scrolls inside a `TapArea`. A text that is cut between two lines looks
 * complete, so a text that overflows has an arrow that scrolls it.
 */
const ReadingScrollView: React.FC<ReadingScrollViewProps> = ({
  onOverflow,
  children,
}) => {
  const {t} = useTranslation();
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

  return (
    <>
      <ScrollColumn
        ref={scrollRef}
        testID="dhikr-reading"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          isScrollable && styles.arrowInset,
        ]}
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
      </View>
      {/* It stays at the end of the text, where a further press would count. */}
      {isScrollable && (
        <IconButton
          icon={hasContentBelow ? 'chevron-double-down' : 'chevron-double-up'}
          label={t(
            hasContentBelow ? 'counter.scrollDown' : 'counter.scrollToStart',
          )}
          color="primary"
          backgroundColor="surfaceTinted"
          onPress={() =>
            scrollRef.current?.scrollTo({
              y: hasContentBelow
                ? scrollOffset + viewportHeight * SCROLL_STEP_RATIO
                : 0,
            })
          }
          style={styles.arrow}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingBottom: FADE_HEIGHT},
  fade: {position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none'},
  arrow: {position: 'absolute', bottom: 0, end: spacing.sm},
  arrowInset: {paddingBottom: MIN_TOUCH_SIZE},
});

export default ReadingScrollView;
