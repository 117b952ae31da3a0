import type { ExportedFile } from 'drywake-core/export';

/** Stands in for the share sheet. */
export async function download({ name, mimeType, content }: ExportedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
