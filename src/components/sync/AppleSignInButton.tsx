import React from 'react';
import {useTranslation} from 'react-i18next';
import {signIn} from '../../services/sync/accountActions';
import {useServices} from '../../contexts/ServicesContext';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useSubmission} from '../../hooks/common/useSubmission';
import {useSync} from '../../hooks/sync/useSync';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const AppleSignInButton: React.FC = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const services = useServices();
  const {submit, isPending, hasFailed} = useSubmission();
  return (
    <>
      {hasFailed && <Banner tone="error" message={t('sync.signInFailure')} />}
      <Touchable
        aria-busy={isPending}
        onPress={() => submit(() => signIn(services))}
        style={[styles.button, {backgroundColor: colors.appleButton}]}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors.onAppleButton} />
        ) : (
          <Icon name="apple" size={24} color="onAppleButton" />
        )}
        <AppText
          variant="bodyStrong"
          color="onAppleButton"
          align="center"
          style={styles.title}>
          {t('sync.signIn')}
        </AppText>
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.md,
  },
  title: {flexShrink: 1},
});

export default AppleSignInButton;
