import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useSelectForm} from '../../hooks/routine/useSelectForm';
import {useSequence} from '../../hooks/routine/useSequence';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {spacing} from '../../theme/spacing';
import Button from '../common/Button';
import ScrollColumn from '../common/ScrollColumn';
import OfferCard from '../home/OfferCard';

/** In Turkish, offers the mosque's order before a run starts, until answered. */
const TesbihatOffer: React.FC = () => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const hasRun = useSequence(state => state.sequence.run !== undefined);
  const selectForm = useSelectForm();
  const [isAnswered, setIsAnswered] = useDeviceSetting(
    'isTesbihatOfferAnswered',
  );
  if (language !== 'tr' || isAnswered || hasRun) {
    return null;
  }
  return (
    <ScrollColumn style={styles.offer} contentContainerStyle={styles.content}>
      <OfferCard
        title={t('sequence.forms.post-prayer-tesbihat')}
        message={t('sequence.tesbihatOffer.message')}
        onDismiss={() => setIsAnswered(true)}>
        <Button
          variant="secondary"
          title={t('sequence.tesbihatOffer.accept')}
          onPress={() => {
            setIsAnswered(true);
            selectForm('post-prayer-tesbihat');
          }}
        />
      </OfferCard>
    </ScrollColumn>
  );
};

const styles = StyleSheet.create({
  // With large text the offer scrolls, and leaves room for the count.
  offer: {flexGrow: 0, maxHeight: '45%', marginBottom: spacing.xs},
  content: {paddingBottom: spacing.xs},
});

export default TesbihatOffer;
