const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function saveFile(name: string, bytes: Uint8Array, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}
