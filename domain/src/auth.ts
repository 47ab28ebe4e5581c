import { z } from 'zod';

import { MINUTE_MS } from './time';
import { languageSchema, userSchema } from './users';
import { describeRule } from './validation';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPT_COUNT = 5;
export const ACCESS_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;

const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, ''))
  .refine(
    code => SIGN_IN_CODE_PATTERN.test(code),
    describeRule('signInCodeFormat', `must be ${SIGN_IN_CODE_LENGTH} digits`),
  );

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(500) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResultSchema = tokenPairSchema.extend({ user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
