const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/** Android takes a value of any size, and fails the later read if it is over about 2 MB. */
export function readLikeAndroid(value: string | undefined): string | null {
  if (value && value.length > MAX_VALUE_LENGTH)
    throw new Error('Row too big to fit into CursorWindow');
  return value ?? null;
}
