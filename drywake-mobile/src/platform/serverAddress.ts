/** Null when no server is set. A release never sends a token in the clear. */
export function serverAddress(setting: string | undefined, isRelease: boolean): string | null {
  const address = setting?.trim().replace(/\/+$/, '');
  if (!address) return null;
  if ((isRelease ? /^https:\/\//i : /^https?:\/\//i).test(address)) return address;
  throw new Error('EXPO_PUBLIC_API_URL must start with https://');
}
