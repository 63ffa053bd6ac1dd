import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {formatNumber} from '../../i18n/formatNumber';
import {getSequenceTitle, getDhikrName} from '../../i18n/titles';
import {BEAD_COUNT} from '../../model/counter/beads';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import BeadRing from '../common/BeadRing';
import Button from '../common/Button';
import TodayProgress from '../counter/TodayProgress';
import EnterAnimation from '../common/EnterAnimation';
import Icon from '../common/Icon';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import RingNumber from '../common/RingNumber';
import ScrollColumn from '../common/ScrollColumn';
import StackScreen from '../common/StackScreen';

const RING_SIZE = 196;

const SequenceSummary: React.FC = () => {
  const {t} = useTranslation();
  const {language, locale} = useTheme();
  const navigation = useNavigation();
  const sequence = useFocusedStore(
    useServices().sequenceStore,
    state => state.sequence,
  );
  const hasCount = sequence.count > 0;
  const navigateHome = (): void =>
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});

  return (
    <StackScreen
      title={getSequenceTitle(sequence, t)}
      footer={<Button title={t('common.done')} onPress={navigateHome} />}>
      <ScrollColumn
        testID="sequence-summary"
        contentContainerStyle={styles.content}>
        <EnterAnimation style={styles.result}>
          <BeadRing
            size={RING_SIZE}
            count={hasCount ? BEAD_COUNT : 0}
            target={BEAD_COUNT}>
            {hasCount && <Icon name="check-circle" size={26} color="primary" />}
            <RingNumber value={sequence.count} ringSize={RING_SIZE} />
          </BeadRing>
          <View>
            <AppText role="heading" variant="title" align="center">
              {t(
                hasCount
                  ? 'sequence.summary.title'
                  : 'sequence.summary.skippedTitle',
              )}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(
                hasCount
                  ? 'sequence.summary.message'
                  : 'sequence.summary.skippedMessage',
              )}
            </AppText>
          </View>
        </EnterAnimation>
        <ListGroup>
          {sequence.steps.map(({number, dhikrId, count}) => (
            <ListRow
              key={number}
              title={getDhikrName(dhikrId, t, language)}
              value={
                count === 0
                  ? t('sequence.skipped')
                  : formatNumber(count, locale)
              }
            />
          ))}
        </ListGroup>
        <TodayProgress />
      </ScrollColumn>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: spacing.xl},
  result: {alignItems: 'center', gap: spacing.lg},
});

export default SequenceSummary;
