import { useIsFocused } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { PasswordField } from '../../components/form/PasswordField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { NOT_ADMIN_MESSAGE } from '../../constants/messages';
import { IDLE_TIMEOUT_MINUTES } from '../../constants/session';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useSession } from '../../context/SessionContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormFields } from '../../hooks/useFormFields';
import { showRequestErrorToast } from '../../utils/toasts';
import { AuthLayout } from './AuthLayout';

const OFFLINE_NOTICE = {
  tone: 'grey',
  icon: WifiOff,
  message: 'You’re offline. Connect to sign in.',
};

const NOTICES_BY_END_REASON = {
  idle: {
    tone: 'blue',
    icon: Clock,
    message: `You were signed out after ${IDLE_TIMEOUT_MINUTES} minutes without activity. Sign in to continue where you left off.`,
  },
  expired: {
    tone: 'blue',
    icon: Clock,
    message: 'Your session has ended. Sign in to continue where you left off.',
  },
  forbidden: { message: NOT_ADMIN_MESSAGE },
};

export function SignInScreen({ navigation }) {
  const { admin, endReason, signIn } = useSession();
  const isOnline = useIsOnline();
  const form = useFormFields({ email: admin?.email ?? '', password: '' });
  const [isSigningIn, setIsSigningIn] = useState(false);
  // Otherwise the button would reach the hidden screens of a timed-out session.
  useBackButton(BackHandler.exitApp, useIsFocused());

  async function submitCredentials() {
    if (isSigningIn || !isOnline) return;
    form.clearRejection();
    setIsSigningIn(true);
    try {
      await signIn(form.getValues());
    } catch (error) {
      if (error.isRetryable) showRequestErrorToast(error, submitCredentials);
      else form.showRejection(error);
      setIsSigningIn(false);
    }
  }

  const rejectionNotice = form.rejection?.message && { message: form.rejection.message };
  const notice = isOnline ? rejectionNotice || NOTICES_BY_END_REASON[endReason] : OFFLINE_NOTICE;

  return (
    <AuthLayout title="Sign in">
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="username" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submitCredentials}
      />
      {notice && <Notice {...notice} />}
      <Column gap="xs">
        <Button
          label="Sign in"
          isLoading={isSigningIn}
          isDisabled={!isOnline}
          onPress={submitCredentials}
        />
        <Button
          label="Forgot password?"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </Column>
    </AuthLayout>
  );
}
