import { z } from 'zod';
import { LIMITS } from '../limits';
import { cleaned, flag, idField, optionalLine, requiredLine } from './fields';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
  pushToken: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const purchaseSchema = z.object({
  id: z.string(),
  userId: z.string(),
  productId: z.string(),
  purchasedAt: z.string(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const accountSchema = userSchema.extend({
  hasPassword: z.boolean(),
  purchases: z.array(purchaseSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const signInSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** A first code sign-in proved the address, and voided the password set before the proof. */
  passwordVoided: z.boolean().optional(),
});
export type SignIn = z.infer<typeof signInSchema>;

/** With `operator`, no code was made: whoever runs the server makes one by a command. */
export const codeSentSchema = z.object({ delivery: z.enum(['email', 'console', 'operator']) });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const accountFateSchema = z.object({ deleted: z.boolean() });

const EMAIL_HINT = 'Enter an email address, such as coach@example.com';
const email = cleaned(
  LIMITS.emailLength,
  (typed) => typed.trim().toLowerCase().normalize('NFC'),
  z
    .string({ error: 'Email is required' })
    .max(LIMITS.emailLength, {
      abort: true,
      error: `Email can have at most ${LIMITS.emailLength} characters`,
    })
    .regex(/^[^\s@"<>(),;:\\[\]\p{C}]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u, EMAIL_HINT),
);

const passwordOf = (minLength: number, tooShort?: string) =>
  cleaned(
    LIMITS.passwordMaxLength,
    (typed) => typed.normalize('NFC'),
    z
      .string({ error: 'Password is required' })
      .min(minLength, tooShort)
      .max(
        LIMITS.passwordMaxLength,
        `Password can have at most ${LIMITS.passwordMaxLength} characters`,
      ),
  );
const newPassword = passwordOf(
  LIMITS.passwordMinLength,
  `Password needs at least ${LIMITS.passwordMinLength} characters`,
);
export const displayNameField = requiredLine('Name', LIMITS.nameLength);

/** A secret of the device's own making, by which the server knows it at its next sign-in. */
const deviceKey = idField('deviceKey').optional();

const code = z
  .string({ error: 'Code is required' })
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'The code has 6 digits');

export const signUpInput = z.object({
  email,
  deviceKey,
  password: newPassword,
  displayName: displayNameField,
});
export const passwordSignInInput = z.object({
  email,
  deviceKey,
  password: passwordOf(1, 'Password is required'),
  /** Needed once after a restore that may have brought an old password back. */
  code: code.optional(),
});
export const codeRequestInput = z.object({ email, deviceKey });
export const signOutInput = z.object({ deviceKey }).nullish();
export const codeSignInInput = z.object({
  email,
  deviceKey,
  code,
  /** Names the account when the code creates one. */
  displayName: optionalLine('Name', LIMITS.nameLength).optional(),
  /** With `false`, a right code is refused instead, and stays good, so that the coach can be asked. */
  mayCreateAccount: flag('mayCreateAccount').optional(),
  mayVoidPassword: flag('mayVoidPassword').optional(),
});
export const accountPatch = z
  .object({
    displayName: displayNameField,
    password: newPassword,
    /** Needed to replace a password, except just after a code sign-in. If given, it is checked. */
    currentPassword: passwordOf(0),
    pushToken: optionalLine('Push token', 500),
  })
  .partial();

export type SignUpInput = z.infer<typeof signUpInput>;
export type PasswordSignInInput = z.infer<typeof passwordSignInInput>;
export type CodeRequestInput = z.infer<typeof codeRequestInput>;
export type CodeSignInInput = z.infer<typeof codeSignInInput>;
export type AccountPatch = z.infer<typeof accountPatch>;
