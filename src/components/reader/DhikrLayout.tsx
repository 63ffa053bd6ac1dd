import React, {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTextParts} from '../../hooks/reader/useTextParts';
import {useSettings} from '../../hooks/settings/useSettings';
import {
  isLongDhikr,
  type Dhikr,
  type Occasion,
} from '../../model/collection/dhikr';
import CountingLayout from '../counter/CountingLayout';
import DhikrReading from './DhikrReading';
import EvidenceSheet from './EvidenceSheet';

interface DhikrLayoutProps {
  dhikr: Dhikr;
  occasion: Occasion;
  /** Shown above the text in the reader. */
  title?: string;
  /** Uses the large ring as long as the text fits above it. */
  prefersRing: boolean;
  /** The source button then takes the height of today's progress. */
  hasEvidenceAboveRing?: boolean;
}

/** A dhikr and its count: the large ring, or the reader with its count strip. */
const DhikrLayout: React.FC<DhikrLayoutProps> = ({
  dhikr,
  occasion,
  title,
  prefersRing,
  hasEvidenceAboveRing = false,
}) => {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const textSize = useSettings(state => state.device.arabicTextSize);
  const {visibleParts} = useTextParts();
  const layoutKey = [width, fontScale, textSize, visibleParts].join();
  const [height, setHeight] = useState(0);
  const [overflow, setOverflow] = useState<{
    layoutKey: string;
    height: number;
  }>();
  const fitsAboveRing =
    overflow?.layoutKey !== layoutKey || height > overflow.height;
  const [isEvidenceOpen, setIsEvidenceOpen] = useState(false);
  const showEvidence = useCallback(() => setIsEvidenceOpen(true), []);
  const switchToReader = useCallback(
    () => setOverflow({layoutKey, height}),
    [layoutKey, height],
  );
  const evidenceTitle = t(
    occasion.statesVirtue ? 'reader.virtueAndSource' : 'reader.source',
  );
  // Below a short phrase, the button would appear where the ring was tapped.
  const hasEvidenceInReader = hasEvidenceAboveRing || isLongDhikr(dhikr);

  return (
    <View
      style={styles.layout}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {prefersRing && fitsAboveRing ? (
        <CountingLayout hasTodayProgress={!hasEvidenceAboveRing}>
          <DhikrReading
            key={layoutKey}
            dhikr={dhikr}
            evidenceTitle={hasEvidenceAboveRing ? evidenceTitle : undefined}
            onShowEvidence={showEvidence}
            onOverflow={switchToReader}
          />
        </CountingLayout>
      ) : (
        <DhikrReading
          isExpanded
          dhikr={dhikr}
          title={title}
          evidenceTitle={hasEvidenceInReader ? evidenceTitle : undefined}
          onShowEvidence={showEvidence}
        />
      )}
      {isEvidenceOpen && (
        <EvidenceSheet
          title={evidenceTitle}
          occasion={occasion}
          onClose={() => setIsEvidenceOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layout: {flex: 1},
});

export default DhikrLayout;
