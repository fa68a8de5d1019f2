import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import { THEME_COLORS } from '../../../constants/theme';
import { html } from '../../../exports/html/html';

/** All values are plain text. */
export type MailContent = {
  readonly heading: string;
  readonly paragraphs: readonly string[];
  /** Shown large, for typing into the app. */
  readonly code?: string;
  readonly action?: { readonly label: string; readonly url: string };
  readonly footnote?: string;
};

const colors = THEME_COLORS.light;

// Mail clients ignore style sheets, so every style is inline.
const STYLES = {
  body: `margin:0;padding:24px 16px;background:${colors.background};color:${colors.textPrimary};font:16px/1.5 -apple-system,Roboto,Helvetica,Arial,sans-serif`,
  card: `max-width:480px;margin:0 auto;overflow:hidden;border:1px solid ${colors.divider};border-radius:20px;background:${colors.surface}`,
  brand: `padding:18px 24px;background:${colors.scoreboard};color:${colors.onScoreboard};font-size:20px;font-weight:800`,
  content: 'padding:24px;overflow-wrap:anywhere',
  heading: 'margin:0;font-size:24px;line-height:1.2',
  code: `padding:16px;border-radius:16px;background:${colors.background};font-size:30px;font-weight:700;letter-spacing:4px;text-align:center`,
  action: `display:block;padding:15px;border-radius:16px;background:${colors.primary};color:${colors.onPrimary};font-weight:700;text-align:center;text-decoration:none`,
  footnote: `margin-bottom:0;color:${colors.textSecondary};font-size:13px`,
};

export function renderMailText({
  heading,
  paragraphs,
  code,
  action,
  footnote,
}: MailContent): string {
  return compact([
    heading,
    ...paragraphs,
    code,
    action && `${action.label}: ${action.url}`,
    footnote,
  ]).join('\n\n');
}

/** Returns a whole HTML document, which also serves as a landing page. */
export function renderMailHtml(
  { heading, paragraphs, code, action, footnote }: MailContent,
  t: TFunction,
): string {
  const content = html` <h1 style="${STYLES.heading}">${heading}</h1>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    ${code && html`<p style="${STYLES.code}">${code}</p>`}
    ${action && html`<a href="${action.url}" style="${STYLES.action}">${action.label}</a>`}
    ${footnote && html`<p style="${STYLES.footnote}">${footnote}</p>`}`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.card}">
          <div style="${STYLES.brand}">${t('common.appName')}</div>
          <div style="${STYLES.content}">${content}</div>
        </div>
      </body>
    </html>`.text;
}
