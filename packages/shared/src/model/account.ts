// The user's profile and credentials. Forms and routes share these schemas.
import { z } from 'zod';
import { settingsSchema } from './settings';

export const PASSWORD_LENGTH_RANGE = { min: 8, max: 128 };

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const PASSWORD_MESSAGE = 'Enter a password.';

const emailSchema = z
  .string(EMAIL_MESSAGE)
  // Pasted text can carry invisible direction marks and zero-width spaces.
  .overwrite(email => email.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const enteredPasswordSchema = z
  .string(PASSWORD_MESSAGE)
  .min(1, PASSWORD_MESSAGE)
  .max(
    PASSWORD_LENGTH_RANGE.max,
    `The password can have at most ${PASSWORD_LENGTH_RANGE.max} characters.`
  );

const passwordSchema = enteredPasswordSchema.min(
  PASSWORD_LENGTH_RANGE.min,
  `The password needs at least ${PASSWORD_LENGTH_RANGE.min} characters.`
);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** At sign-in, a short password is a wrong password, not a validation error. */
export const signInSchema = credentialsSchema.extend({
  password: enteredPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = credentialsSchema.extend({
  // Dictation and paste insert spaces or hyphens between the digits.
  code: z
    .string()
    .overwrite(code => code.replace(/[\s\p{Cf}-]/gu, ''))
    .regex(/^\d{8}$/, 'Enter the eight-digit code from the email.'),
});
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;

export const userProfileSchema = z.object({
  uid: z.string(),
  email: z.string(),
  createdAt: z.iso.datetime(),
  trialEndsAt: z.iso.datetime(),
  deviceAccessEndsAt: z.iso.datetime().nullable(),
  settings: settingsSchema,
  entitled: z.boolean(),
  accessEndsAt: z.iso.datetime(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const profileUpdateSchema = z.object({
  settings: settingsSchema.partial(),
});

export const sessionSchema = z.object({
  token: z.string(),
  profile: userProfileSchema,
});
export type Session = z.infer<typeof sessionSchema>;
