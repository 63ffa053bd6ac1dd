import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {Occasion} from '../../model/collection/dhikr';
import OccasionEvidence from '../collection/OccasionEvidence';
import Card from '../common/Card';
import Sheet from '../common/Sheet';

interface EvidenceSheetProps {
  title: string;
  occasion: Occasion;
  onClose: () => void;
}

/** A modal's touches bubble to the `TapArea` around it, so this stops them. */
const EvidenceSheet: React.FC<EvidenceSheetProps> = ({
  occasion,
  ...sheetProps
}) => (
  <View onTouchEnd={event => event.stopPropagation()} style={styles.anchor}>
    <Sheet {...sheetProps}>
      <Card>
        <OccasionEvidence occasion={occasion} />
      </Card>
    </Sheet>
  </View>
);

const styles = StyleSheet.create({
  anchor: {position: 'absolute'},
});

export default EvidenceSheet;
