/** Long enough for the browser to have begun reading. */
const KEPT_MS = 60_000;

export function download(contents: Blob, fileName: string) {
  const href = URL.createObjectURL(contents);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
