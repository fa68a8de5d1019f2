import { attempt } from 'es-toolkit/util';

/** The stylesheets that renderSharePage links to, and the font files that those name. */
const FONT_PATH_PATTERN =
  /^\/fonts\/((?:inter|barlow-condensed)\/(?:\d{3}\.css|files\/[a-z0-9-]+\.woff2))$/;

/** Returns the installed file for urlPath, or null. Pages load fonts from no other host. */
export function findWebFontFile(urlPath: string): string | null {
  const [, packagePath] = FONT_PATH_PATTERN.exec(urlPath) ?? [];
  if (!packagePath) return null;
  const [, filePath] = attempt(() => require.resolve(`@fontsource/${packagePath}`));
  return filePath;
}
