import { resetPasswordInput } from '@teamgoals/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useSavedForm } from '@/data/useSavedForm';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { AccountPage } from './AccountPage';
import { emailField, newPasswordField, Submit } from './fields';
import { goToCode, useAuth } from './useAuth';

export function ResetPasswordScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const auth = useAuth();
  const form = useSavedForm(resetPasswordInput, { email, password: '' }, async (input) =>
    goToCode(input.email, await auth().resetPassword(input)),
  );

  return (
    <AccountPage
      title="Set a new password"
      intro="It takes effect when you enter the code that we send, and signs out your other devices."
    >
      <FormField control={form.control} {...emailField} onSubmit={() => form.setFocus('password')} />
      <FormField control={form.control} {...newPasswordField} label="New password" onSubmit={form.submit} />
      <Submit label="Send me a code" form={form} />
      <Button variant="ghost" label="Back to sign-in" onPress={() => router.dismissTo('/sign-in')} />
    </AccountPage>
  );
}
