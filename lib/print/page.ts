import escapeHtml from 'escape-html';

import { colors } from '@/constants/theme';
import type { Figure } from '@/lib/text/common';

export interface PageItem {
  text: string;
  note?: string;
}

export interface PageSection {
  heading: string;
  /** Half-width sections flow in two columns. */
  isHalfWidth?: boolean;
  text?: string;
  /** A figure with a blank value prints as a line to write on. */
  figures?: Figure[];
  items?: PageItem[];
}

/** A page as plain text. `renderPageHtml` escapes every string in it. */
export interface PrintablePage {
  title: string;
  subtitle: string;
  sections: PageSection[];
  footer: string;
  fontSizePt: number;
}

const PAGE_CSS = `
@page { size: A4; margin: 12mm; }
body { margin: 0; color: ${colors.text}; line-height: 1.4; word-break: keep-all; overflow-wrap: anywhere;
  font-family: 'Apple SD Gothic Neo', 'Noto Sans CJK KR', 'Malgun Gothic', sans-serif; }
h1 { margin: 0; font-size: 1.7em; }
h2 { margin: 0 0 0.3em; padding-bottom: 0.15em; font-size: 1.1em; border-bottom: 1.5pt solid ${colors.brand}; }
p { margin: 0.2em 0; white-space: pre-wrap; }
main { columns: 2; column-gap: 2em; }
section { padding-top: 0.9em; column-span: all; }
section.half { column-span: none; break-inside: avoid; }
.figure { display: flex; justify-content: space-between; gap: 1em; padding: 0.15em 0; break-inside: avoid;
  border-bottom: 0.5pt solid ${colors.inverseSecondary}; }
.figure b { text-align: right; }
section.half .figure b, section:not(.half) .figure span { flex-shrink: 0; }
.figure b:empty { height: 2.2em; }
.figure span { align-self: center; }
.item { padding: 0.15em 0; break-inside: avoid; }
small, footer { color: ${colors.secondary}; font-size: 0.85em; }
footer { margin-top: 1.2em; }`;

function renderFigure({ label, caption, value }: Figure): string {
  const captionHtml = caption ? ` <small>${escapeHtml(caption)}</small>` : '';
  return `<div class="figure"><span>${escapeHtml(label)}${captionHtml}</span><b>${escapeHtml(value)}</b></div>`;
}

function renderItem({ text, note = '' }: PageItem): string {
  return `<div class="item">${escapeHtml(text)} <small>${escapeHtml(note)}</small></div>`;
}

function renderSection({ heading, isHalfWidth, text, figures = [], items = [] }: PageSection): string {
  return [
    `<section class="${isHalfWidth ? 'half' : ''}"><h2>${escapeHtml(heading)}</h2>`,
    text ? `<p>${escapeHtml(text)}</p>` : '',
    ...figures.map(renderFigure),
    ...items.map(renderItem),
    '</section>',
  ].join('\n');
}

export function renderPageHtml({ title, subtitle, sections, footer, fontSizePt }: PrintablePage): string {
  return `<!DOCTYPE html>
<html lang="ko">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${PAGE_CSS}</style></head>
<body style="font-size: ${fontSizePt}pt">
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(subtitle)}</p>
<main>${sections.map(renderSection).join('\n')}</main>
<footer>${escapeHtml(footer)}</footer>
</body>
</html>`;
}
