import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import BeadRing from '../common/BeadRing';

const AppIdentity: React.FC = () => {
  const {t} = useTranslation();
  const {appVersion} = useServices().dependencies;
  return (
    <View style={styles.identity}>
      <BeadRing size={88} count={11} target={15} />
      <View>
        <AppText variant="title" align="center">
          {t('common.appName')}
        </AppText>
        <AppText
          selectable
          variant="caption"
          color="textSecondary"
          align="center">
          {t('about.version', {version: appVersion})}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm},
});

export default AppIdentity;
