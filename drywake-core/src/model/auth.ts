import { z } from 'zod';
import { profileSchema } from './profile.ts';

const ADDRESS_HELP = 'Enter an e-mail address, like name@example.com';

export const codeRequestSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254, ADDRESS_HELP)
    .pipe(z.email({ pattern: z.regexes.html5Email, error: ADDRESS_HELP }))
    .refine((address) => /@.+\./.test(address), ADDRESS_HELP),
});

export const loginSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail'),
});

export const grantSchema = z.object({ token: z.string().min(1), profile: profileSchema });

export type CodeRequest = z.output<typeof codeRequestSchema>;
export type Login = z.output<typeof loginSchema>;
export type Grant = z.output<typeof grantSchema>;
