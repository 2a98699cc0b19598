import { LIMITS } from '@hlm/shared';
import type { TextInputProps } from 'react-native';
import { TextField, type FieldProps } from '../kit';

type Props = Pick<FieldProps, 'control'> & Partial<FieldProps> & TextInputProps;

export const NameField = (props: Props) => (
  <TextField
    name="displayName"
    label="Your name"
    autoComplete="name"
    autoCapitalize="words"
    {...props}
  />
);

export const EmailField = (props: Props) => (
  <TextField
    name="email"
    label="Email"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export const PasswordField = ({ isNew, ...props }: Props & { isNew?: boolean }) => (
  <TextField
    name="password"
    label="Password"
    secureTextEntry
    autoCapitalize="none"
    autoComplete={isNew ? 'new-password' : 'current-password'}
    placeholder={isNew ? `At least ${LIMITS.passwordMinLength} characters` : undefined}
    {...props}
  />
);

export const CodeField = (props: Props) => (
  <TextField
    name="code"
    label="Code"
    autoFocus
    inputMode="numeric"
    autoComplete="one-time-code"
    {...props}
  />
);
