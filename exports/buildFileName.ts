import sanitizeFileName from 'sanitize-filename';

/** Joins `parts` into a name that every file system accepts: "Season stats - U16 - 2026-27.pdf". */
export function buildFileName(parts: readonly string[], extension: string): string {
  const suffix = `.${extension}`;
  const baseName = parts.filter(Boolean).join(' - ').replace(/\s+/g, ' ');
  // sanitizeFileName cuts at 255 bytes. Passing the suffix first reserves its share of them.
  const safeName = sanitizeFileName(suffix + baseName, { replacement: '-' }).slice(suffix.length);
  return safeName.replace(/^\.+/, '') + suffix;
}
