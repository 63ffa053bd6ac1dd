import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useIslamicDay} from '../../hooks/home/useIslamicDay';
import {useSettings} from '../../hooks/settings/useSettings';
import {findSeason, SEASON_DHIKRS} from '../../model/schedule/islamicDay';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import DisclosureIcon from '../common/DisclosureIcon';
import Icon from '../common/Icon';

const SeasonLine: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const hijriAdjustment = useSettings(state => state.hijriAdjustment);
  const season = findSeason(useIslamicDay(), hijriAdjustment);
  return (
    season && (
      <Card
        isTinted
        onPress={() =>
          navigation.navigate('DhikrDetail', SEASON_DHIKRS[season])
        }
        style={styles.line}>
        {!isLargeText && (
          <Icon name="star-crescent" size={18} color="primary" />
        )}
        <AppText variant="caption" style={styles.text}>
          {t(`home.seasons.${season}`)}
        </AppText>
        <DisclosureIcon />
      </Card>
    )
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  text: {flex: 1},
});

export default SeasonLine;
