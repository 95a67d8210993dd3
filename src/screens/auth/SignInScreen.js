import { useIsFocused } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { BackHandler } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { PasswordField } from '../../components/form/PasswordField';
import { TextField } from '../../components/form/TextField';
import { NOT_ADMIN_MESSAGE } from '../../constants/messages';
import { IDLE_TIMEOUT_MINUTES } from '../../constants/session';
import { useSession } from '../../context/SessionContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormFields } from '../../hooks/useFormFields';
import { AuthLayout } from './AuthLayout';
import { AuthNotice } from './AuthNotice';
import { useAuthSubmit } from './useAuthSubmit';

const PASSWORD_RESET_NOTICE = {
  tone: 'green',
  icon: CircleCheck,
  message: 'Your password has been reset. Sign in with the new one.',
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

export function SignInScreen({ navigation, route }) {
  const resetEmail = route.params?.resetEmail;
  const { admin, endReason, signIn } = useSession();
  const form = useFormFields({ email: resetEmail ?? admin?.email ?? '', password: '' });
  const submitProps = useAuthSubmit(form, signIn);
  // Otherwise the button would reach the hidden screens of a timed-out session.
  useBackButton(BackHandler.exitApp, useIsFocused());

  return (
    <AuthLayout title="Sign in">
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="username" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submitProps.onPress}
      />
      <AuthNotice
        form={form}
        offlineAdvice="Connect to sign in."
        fallback={resetEmail ? PASSWORD_RESET_NOTICE : NOTICES_BY_END_REASON[endReason]}
      />
      <Column gap="xs">
        <Button label="Sign in" {...submitProps} />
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
