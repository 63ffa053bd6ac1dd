import React from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import type {LeaveGuard} from '../../hooks/common/useLeaveGuard';
import ConfirmationDialog from './ConfirmationDialog';
import ScrollColumn from './ScrollColumn';
import StackScreen from './StackScreen';

interface FormScreenProps extends React.PropsWithChildren {
  title: string;
  headerAction?: React.ReactNode;
  footer: React.ReactNode;
  leaveGuard: LeaveGuard;
}

/** A full-screen form that avoids the keyboard and confirms a discard. */
const FormScreen: React.FC<FormScreenProps> = ({
  leaveGuard,
  children,
  ...screenProps
}) => {
  const {t} = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StackScreen {...screenProps}>
        <ScrollColumn>{children}</ScrollColumn>
      </StackScreen>
      {/* iOS cannot present it above an open sheet, so each attempt remounts it. */}
      {leaveGuard.isConfirming && (
        <ConfirmationDialog
          key={leaveGuard.blockedCount}
          icon="alert-circle-outline"
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmTitle={t('common.discard.confirm')}
          isDestructive
          onConfirm={leaveGuard.confirmLeave}
          onClose={leaveGuard.cancelLeave}
        />
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default FormScreen;
