import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import type { Platform } from '../types/platform';

export function shareSheet(
  { File, Paths }: typeof FileSystem,
  sharing: typeof Sharing,
): Platform['share'] {
  return async ({ name, mimeType, content }) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
  };
}
