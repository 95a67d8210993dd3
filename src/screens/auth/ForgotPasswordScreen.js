import { requestResetCode } from '../../api/auth';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { TextField } from '../../components/form/TextField';
import { useSession } from '../../context/SessionContext';
import { useFormFields } from '../../hooks/useFormFields';
import { AuthLayout } from './AuthLayout';
import { AuthNotice } from './AuthNotice';
import { useAuthSubmit } from './useAuthSubmit';

export function ForgotPasswordScreen({ navigation, route }) {
  const { api } = useSession();
  const form = useFormFields({ email: route.params.email });
  const submitProps = useAuthSubmit(
    form,
    ({ email }) => api.sendPublic(requestResetCode(email)),
    ({ email }) => navigation.navigate('ResetPassword', { email: email.trim() }),
  );

  return (
    <AuthLayout title="Forgot your password?">
      <AppText color="textSecondary">We’ll email you a code to choose a new one.</AppText>
      <TextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={submitProps.onPress}
      />
      <AuthNotice form={form} offlineAdvice="Connect to get a code." />
      <Column gap="xs">
        <Button label="Send code" {...submitProps} />
        <Button
          label="Back to sign in"
          variant="text"
          isCompact
          onPress={() => navigation.goBack()}
        />
      </Column>
    </AuthLayout>
  );
}
