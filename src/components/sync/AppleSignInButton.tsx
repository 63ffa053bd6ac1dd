import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useFormMutation} from '../../hooks/common/mutations';
import {useDescribeFailure} from '../../hooks/sync/useDescribeFailure';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {radius} from '../../theme/spacing';
import Banner from '../common/Banner';

const AppleSignInButton: React.FC = () => {
  const {t} = useTranslation();
  const {colors, colorScheme} = useTheme();
  const describeFailure = useDescribeFailure();
  const {signIn} = useSyncActions();
  const {AppleButton} = useServices().dependencies;
  const {mutate, isPending, error} = useFormMutation(signIn);
  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={describeFailure(t('sync.signInFailure'), error)}
        />
      )}
      <AppleButton
        accessibilityLabel={t('sync.signIn')}
        colorScheme={colorScheme}
        cornerRadius={radius.md}
        onPress={() => mutate()}
        style={styles.button}
      />
      {isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
    </>
  );
};

const styles = StyleSheet.create({button: {height: 52}});

export default AppleSignInButton;
