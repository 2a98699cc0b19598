import { passwordSignInInput, signUpInput } from '@hlm/shared';
import { useState } from 'react';
import { Button, ErrorText, Text, TextField } from '../../components/kit';
import { CentredPage } from '../../components/shell/CentredPage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signInWithPassword, signUp } from '../../stores/account';

export function SignInScreen() {
  const [isNew, setIsNew] = useState(false);
  const { control, submit, error, isSubmitting } = useSchemaForm(
    isNew ? signUpInput : passwordSignInInput,
    { email: '', password: '', displayName: '' },
  );
  const enter = submit((values) =>
    isNew ? signUp(signUpInput.parse(values)) : signInWithPassword(values),
  );
  return (
    <CentredPage>
      <Text variant="title" role="heading" className="text-center">
        Hockey Lineup Manager
      </Text>
      {isNew && (
        <TextField control={control} name="displayName" label="Your name" autoComplete="name" />
      )}
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={enter}
      />
      <ErrorText message={error} />
      <Button label={isNew ? 'Create account' : 'Sign in'} busy={isSubmitting} onPress={enter} />
      <Button
        kind="link"
        label={isNew ? 'I already have an account' : 'Create an account'}
        onPress={() => setIsNew(!isNew)}
      />
    </CentredPage>
  );
}
