/** An object URL has no file name, so these URLs carry one in their fragment. */

export function createFileUrl(blob: Blob, fileName: string): string {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

export function getFileName(fileUrl: string): string {
  return decodeURIComponent(new URL(fileUrl).hash.slice(1));
}
