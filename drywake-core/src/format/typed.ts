import { z } from 'zod';

/** Reads typed text as a number, or gives the message that says why it cannot. */
export type TextReader = (text: string) => number | string;

function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F]/g, '')
    .trim()
    .toLowerCase();
}

function readDigits(text: string): number | string {
  const digits = text.replace(/[\s'’]/g, '').replace('−', '-');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    const whole = digits.replace(/[.,]/, '');
    const decimal = Number(digits.replace(',', '.'));
    return `“${digits}” could mean ${whole} or ${decimal}. Leave out the thousands separator`;
  }
  const grouped = /^(\d{1,3}([.,])\d{3})(?!\2)[.,](\d+)$/.exec(digits);
  if (grouped) return Number(`${grouped[1]!.replace(/[.,]/, '')}.${grouped[3]}`);
  return /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(digits)
    ? Number(digits.replace(',', '.'))
    : 'Enter a number';
}

/** A number, with a decimal point or comma, and perhaps one of `units`, each given by its factor. */
export function numberReader(units: Record<string, number> = {}): TextReader {
  const factors = new Map([['', 1], ...Object.entries(units)]);
  return (text) => {
    const [, digits = '', unit = ''] = /^([^a-z×]*)([a-z×]*)\.?$/.exec(tidy(text)) ?? [];
    const value = readDigits(digits);
    if (typeof value === 'string') return value;
    const factor = factors.get(unit);
    if (factor === undefined) return `“${unit}” is not a unit for this field`;
    return Number((value * factor).toPrecision(12));
  };
}

export const readMetres = numberReader({ m: 1, metres: 1, meters: 1, km: 1000, k: 1000 });

const AMOUNT = String.raw`(\d+(?:\.\d+)?)`;
const WITH_COLONS = /^(?:(\d+):)?(\d*):(\d\d(?:\.\d+)?)$/;
const WITH_WORDS = new RegExp(
  `^(?:${AMOUNT}h(?:ours?|rs?)?(?!\\d+$))?(?:${AMOUNT}(?:m(?:in(?:ute)?s?)?|'))?(?:${AMOUNT}(?:s(?:ec(?:ond)?s?)?|"|'')?)?$`,
);

/** Seconds from "1:30", " 2:05,5", "90", "90 s", "1 min 30" or 2'05". */
export function readSeconds(text: string): number | string {
  const typed = tidy(text);
  if (/^\d+(\s*[.,]\s*|\s+)\d+$/.test(typed)) {
    return `“${typed}” could be minutes or seconds. Use a colon, like 2:05`;
  }
  const plain = typed.replace(/\s/g, '').replace(',', '.').replace(/[’′]/g, "'").replace('”', '"');
  const colons = WITH_COLONS.exec(plain);
  const parts = plain === '' ? null : (colons ?? WITH_WORDS.exec(plain));
  if (!parts) return 'Enter minutes and seconds, like 2:05';
  const [hours = 0, minutes = 0, seconds = 0] = parts.slice(1).map((part) => Number(part ?? 0));
  if (colons && (seconds >= 60 || (hours > 0 && minutes >= 60))) {
    return 'Minutes and seconds after a colon go up to 59';
  }
  return hours * 3600 + minutes * 60 + seconds;
}

/** As `readSeconds`, except that a bare "205" is as likely 2:05 as 3:25. */
export function readPace(text: string): number | string {
  const typed = tidy(text).replace(/\s*\/\s*500\s*m?$/, '');
  return /^\d+$/.test(typed)
    ? `“${typed}” could be minutes or seconds. Use a colon, like 2:05`
    : readSeconds(typed);
}

/** Reads one field inside a form's transform, and reports a problem at that field. */
export function readField(
  read: TextReader,
  text: string,
  context: z.RefinementCtx,
  ...path: string[]
): number {
  const value = read(text);
  if (typeof value === 'number') return value;
  context.addIssue({ code: 'custom', path, message: value });
  return z.NEVER;
}

/** A text field that holds a number under the model's own `rule`. */
export function typedField(read: TextReader, rule: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => readField(read, text, context))
    .pipe(rule);
}
