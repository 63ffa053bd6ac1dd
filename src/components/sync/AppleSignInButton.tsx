import React from 'react';
import {useTranslation} from 'react-i18next';
import {signIn} from '../../services/sync/accountActions';
import {useServices} from '../../contexts/ServicesContext';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useSubmission} from '../../hooks/common/useSubmission';
import {radius} from '../../theme/spacing';
import Banner from '../common/Banner';

const AppleSignInButton: React.FC = () => {
  const {t} = useTranslation();
  const {colors, colorScheme} = useTheme();
  const services = useServices();
  const {AppleButton} = services.dependencies;
  const {submit, isPending, hasFailed} = useSubmission();
  return (
    <>
      {hasFailed && <Banner tone="error" message={t('sync.signInFailure')} />}
      <AppleButton
        accessibilityLabel={t('sync.signIn')}
        colorScheme={colorScheme}
        cornerRadius={radius.md}
        onPress={() => submit(() => signIn(services))}
        style={styles.button}
      />
      {isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
    </>
  );
};

const styles = StyleSheet.create({button: {height: 52}});

export default AppleSignInButton;
