import { z } from 'zod';
import { LIMITS } from '#src/core/records/limits.js';

export const email = z
  .string()
  .trim()
  .normalize()
  .toLowerCase()
  .max(LIMITS.email, { abort: true })
  .refine((text) => /^[^\s@\p{C}]+@[^\s@\p{C}]+$/u.test(text), 'Expected an email address');

export const typedSecret = z.string().max(LIMITS.passwordMax);
export const newPassword = typedSecret.min(LIMITS.passwordMin);

export const signedIn = z.object({ token: z.string(), account: z.object({ id: z.string(), email: z.string() }) });
export const signedInWithCode = signedIn.extend({ recoveryCode: z.string() });
