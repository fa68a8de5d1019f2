import { html, type Markup } from './html';

/** Keeps the line breaks of typed text. Returns null when `text` is blank. */
export function renderParagraph(text: string, className = ''): Markup | null {
  if (text.trim() === '') return null;
  const lines = text.trim().split(/\r\n?|\n/);
  return html`<p class="${className}">
    ${lines.map((line, index) => html`${index > 0 && html`<br />`}${line}`)}
  </p>`;
}
