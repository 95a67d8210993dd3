import { requestResetCode, resetPassword } from '../../api/auth';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { TextField } from '../../components/form/TextField';
import { useSession } from '../../context/SessionContext';
import { useFormFields } from '../../hooks/useFormFields';
import { showSuccessToast } from '../../utils/toasts';
import { AuthLayout } from './AuthLayout';
import { AuthNotice } from './AuthNotice';
import { useAuthSubmit } from './useAuthSubmit';

export function ResetPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const { api } = useSession();
  const form = useFormFields({ code: '', newPassword: '' });
  const submitProps = useAuthSubmit(
    form,
    (values) => api.sendPublic(resetPassword({ email, ...values })),
    () => navigation.reset({ routes: [{ name: 'SignIn', params: { resetEmail: email } }] }),
  );
  const resendProps = useAuthSubmit(
    form,
    () => api.sendPublic(requestResetCode(email)),
    () => showSuccessToast('Code sent again. Use the newest one.'),
  );

  return (
    <AuthLayout title="Check your email">
      <AppText color="textSecondary">
        If <AppText variant="title">{email}</AppText> belongs to an administrator, a code is on its
        way.
      </AppText>
      <TextField
        form={form}
        name="code"
        label="Code"
        hint="Valid for 15 minutes"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <NewPasswordField form={form} onSubmit={submitProps.onPress} />
      <AuthNotice form={form} offlineAdvice="Connect to reset your password." />
      <Column gap="xs">
        <Button label="Reset password" {...submitProps} />
        <ButtonRow>
          <Button label="Send again" variant="text" isCompact {...resendProps} />
          <Button
            label="Back to sign in"
            variant="text"
            isCompact
            onPress={() => navigation.popToTop()}
          />
        </ButtonRow>
      </Column>
    </AuthLayout>
  );
}
