import { standardUuid } from 'drywake-core';
import { z } from 'zod';

/** A fault in the file, told in one line. */
export class CaptureError extends Error {}

const lineSchema = z.object(
  {
    tMs: z.number('"tMs" must be a number'),
    characteristic: z
      .string('"characteristic" must be a UUID')
      .trim()
      .toLowerCase()
      .transform((uuid) => (/^(0x)?[\da-f]{4}$/.test(uuid) ? standardUuid(uuid.slice(-4)) : uuid))
      .pipe(z.guid('"characteristic" must be a UUID')),
    hex: z
      .string('"hex" must be a string')
      .overwrite((hex) => hex.replace(/^\s*0x|[\s:-]/gi, ''))
      .regex(/^([\da-f]{2})*$/i, '"hex" must be whole bytes in hexadecimal'),
  },
  'expected an object with "tMs", "characteristic" and "hex"',
);

export type Notification = z.output<typeof lineSchema>;

function readLine(line: string, previous: Notification | undefined): Notification | string {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return 'not valid JSON';
  }
  const { data, error } = lineSchema.safeParse(json);
  if (error) return error.issues[0]!.message;
  return previous && data.tMs < previous.tMs ? '"tMs" is earlier than on the line before' : data;
}

/** One Bluetooth notification a line. */
export function parseCapture(text: string): Notification[] {
  const notifications: Notification[] = [];
  text.split(/\r\n|\r|\n/).forEach((line, index) => {
    if (line.trim() === '') return;
    const read = readLine(line.trim(), notifications.at(-1));
    if (typeof read === 'string') throw new CaptureError(`line ${index + 1}: ${read}`);
    notifications.push(read);
  });
  if (notifications.length === 0) throw new CaptureError('line 1: the file has no notifications');
  return notifications;
}
