import * as z from 'zod';
import { timestampSchema } from './fields';

/** `users/{uid}` */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  plan: z.enum(['free', 'pro']),
  planExpiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
