import { passwordSignInInput, Refusal, signUpInput, type PasswordSignInInput } from '@hlm/shared';
import { useState } from 'react';
import type { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestCode, signInWithPassword, signUp } from '../../stores/account/account';
import { Box, Button, ErrorText } from '../kit';
import { EmailField, NameField, PasswordField } from './fields';
import type { CodePurpose, StepProps } from './signInSteps';

/** Sign-in and sign-up, which share what has been typed. */
export function PasswordForm({ step, goTo }: StepProps<'password'>) {
  const [isNew, setIsNew] = useState(!!step.isNew);
  const schema: z.ZodType<PasswordSignInInput> = isNew ? signUpInput : passwordSignInInput;
  const { control, submit, error, isSubmitting, getValues, reset, setFocus } = useSchemaForm(
    schema,
    { ...step.typed, password: '' },
  );
  async function signIn({ email, password }: PasswordSignInInput) {
    try {
      await signInWithPassword({ email, password });
    } catch (error) {
      if (!(error instanceof Refusal && error.field === 'code')) throw error;
      const typed = { email, displayName: '' };
      goTo({ name: 'code', purpose: 'confirm', typed, password, ...(await requestCode(email)) });
    }
  }
  const enter = submit((values) => (isNew ? signUp(signUpInput.parse(values)) : signIn(values)));
  const switchForm = () => {
    reset(getValues());
    setIsNew(!isNew);
  };
  const askForCode = (purpose: CodePurpose) => {
    const { email, displayName } = getValues();
    goTo({ name: 'codeRequest', purpose, typed: { email, displayName } });
  };
  return (
    <>
      {isNew && <NameField control={control} onSubmitEditing={() => setFocus('email')} />}
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} isNew={isNew} onSubmitEditing={enter} />
      <ErrorText message={error} />
      <Box className="gap-2">
        <Button label={isNew ? 'Create account' : 'Sign in'} busy={isSubmitting} onPress={enter} />
        <Button
          kind="secondary"
          label="Use an email code"
          onPress={() => askForCode(isNew ? 'signUp' : 'signIn')}
        />
        <Box className="flex-row flex-wrap justify-around">
          <Button
            kind="link"
            label={isNew ? 'I already have an account' : 'Create an account'}
            onPress={switchForm}
          />
          {!isNew && (
            <Button kind="link" label="Forgot password?" onPress={() => askForCode('reset')} />
          )}
        </Box>
      </Box>
    </>
  );
}
