import { BadRequestException, type PipeTransform } from '@nestjs/common';
import { firstProblem } from 'drywake-core';
import type { z } from 'zod';

/** The value as the schema reads it, or a 400 that names the first field at fault. */
export function validate<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { path, message } = firstProblem(result.error.issues);
  throw new BadRequestException(`${path.join('.') || 'body'}: ${message}`);
}

export function validBy<T>(schema: z.ZodType<T>): PipeTransform<unknown, T> {
  return { transform: (value) => validate(schema, value) };
}
