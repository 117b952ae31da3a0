import { z } from 'zod';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

/** Text that a person wrote. `label` starts its messages. */
export function textField(label: string, min: 0 | 1, max: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE, '').trim())
    .min(min, `${label} is required`)
    .refine(
      (text) => text.length <= max * 2 && [...text].length <= max,
      `${label} can be ${max} characters at most`,
    );
}

export function rangeField(min: number, max: number, message?: string): z.ZodNumber {
  return z.number().min(min, message).max(max, message);
}

export function wholeField(min: number, max: number, message?: string): z.ZodNumber {
  return rangeField(min, max, message).int('Use a whole number');
}

export const idField = z.guid().toLowerCase();

/** Any ISO 8601 time, kept as UTC with milliseconds so that two of them compare as strings. */
export const instantField = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine((text) => /^[1-9]/.test(text), 'The year must be between 1000 and 9999');

export function orNull<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

/** A list that is refused at its length or its first bad item, however much follows. */
export function listField<T>(item: z.ZodType<T>, max: number): z.ZodType<T[]> {
  return z
    .custom<unknown[]>(Array.isArray, 'Expected a list')
    .refine((items) => items.length <= max, `At most ${max} items`)
    .transform((items, context) => {
      const parsed: T[] = [];
      for (const value of items) {
        const result = item.safeParse(value);
        if (!result.success) {
          const { path, message } = firstProblem(result.error.issues);
          context.addIssue({ code: 'custom', path: [parsed.length, ...path], message });
          return z.NEVER;
        }
        parsed.push(result.data);
      }
      return parsed;
    });
}

export interface Problem {
  path: PropertyKey[];
  message: string;
}

/** The first thing wrong. In a union it comes from the branch that the value is closest to. */
export function firstProblem(issues: readonly z.core.$ZodIssue[]): Problem {
  const issue = issues[0]!;
  if (issue.code !== 'invalid_union' || issue.errors.length === 0) return issue;
  const inner = firstProblem([...issue.errors].sort((a, b) => a.length - b.length)[0]!);
  return { path: [...issue.path, ...inner.path], message: inner.message };
}
