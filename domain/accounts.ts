import * as z from 'zod';
import { emailSchema, requiredText } from './input';
import { roleSchema } from './teams';

export const CODE_DIGITS = 6;

export const preferencesSchema = z.object({
  distanceUnit: z.enum(['nm', 'km']),
  lengthUnit: z.enum(['m', 'ft']),
  timeZone: z.enum(['utc', 'local']),
  notifications: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  distanceUnit: 'nm',
  lengthUnit: 'm',
  timeZone: 'utc',
  notifications: false,
};

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().describe('Empty until the user has given a name'),
  hasPassword: z.boolean(),
  preferences: preferencesSchema,
  teamIds: z.array(z.string()),
  teams: z.array(z.object({ id: z.string(), name: z.string(), role: roleSchema })),
  pushTokens: z.array(z.string()),
});
export type User = z.infer<typeof userSchema>;

export const codeSchema = z
  .string()
  .max(40)
  .transform(text => text.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d+$/, `Enter the ${CODE_DIGITS}-digit code from the e-mail`));

const typedPassword = z.string().max(200, 'Use at most 200 characters');
export const passwordSchema = typedPassword.min(1, 'Enter your password');

export const signInStartSchema = z.object({ email: emailSchema });

export const signInVerifySchema = z
  .object({ email: emailSchema, code: codeSchema.optional(), password: passwordSchema.optional() })
  .refine(
    ({ code, password }) => (code === undefined) !== (password === undefined),
    'Send either a code or a password',
  );
export type SignInProof = z.output<typeof signInVerifySchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const displayNameSchema = z.object({ displayName: requiredText(80, 'Enter your name') });

export const profileChangeSchema = displayNameSchema
  .extend({ preferences: preferencesSchema.partial(), pushToken: requiredText(500, 'Empty token') })
  .partial();
export type ProfileChange = z.output<typeof profileChangeSchema>;

export const passwordChangeSchema = z.object({
  password: typedPassword.min(10, 'Use at least 10 characters'),
  code: codeSchema.optional(),
});
