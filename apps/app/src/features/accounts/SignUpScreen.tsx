import { signUpInput } from '@teamgoals/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useSavedForm } from '@/data/useSavedForm';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { AccountPage } from './AccountPage';
import { emailField, newPasswordField, Submit } from './fields';
import { goToCode, useAuth } from './useAuth';

export function SignUpScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const auth = useAuth();
  const form = useSavedForm(signUpInput, { displayName: '', email, password: '' }, async (input) =>
    goToCode(input.email, await auth().signUp(input)),
  );

  return (
    <AccountPage title="Sign up" intro="Then create a team, or join one with its invite code.">
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmit={() => form.setFocus('email')}
      />
      <FormField control={form.control} {...emailField} onSubmit={() => form.setFocus('password')} />
      <FormField control={form.control} {...newPasswordField} label="Password" onSubmit={form.submit} />
      <Submit label="Create account" form={form} />
      <Button variant="ghost" label="I have an account" onPress={() => router.dismissTo('/sign-in')} />
    </AccountPage>
  );
}
