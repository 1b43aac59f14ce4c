import escapeHtml from 'escape-html';
import { present, type Slip, type SlipLine, type SlipSection } from './slip';

// Black only, for thermal paper. An 80 mm roll prints 72 mm; a sheet gets larger type.
const STYLE = `
@page { margin: 4mm }
body { margin: 0 auto; max-width: 72mm; font: 10pt/1.35 Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere }
@media (min-width: 150mm) { body { max-width: 130mm; padding-top: 14mm; font-size: 12pt } }
header { text-align: center; margin-bottom: .6em }
h1 { margin: 0; font-size: 1.4em } h2 { margin: .6em 0 0; font-size: 1.2em } h3 { margin: 0 0 .2em; font-size: 1em }
p { margin: 0; white-space: pre-line }
.note { text-align: center }
.mark { display: inline-block; margin: .4em .2em 0; padding: .1em .6em; border: 2px solid; font-weight: bold; text-transform: uppercase }
section { padding: .5em 0; border-top: 1px dashed }
.line { display: flex; justify-content: space-between; gap: 1em; break-inside: avoid }
.line span + span { flex: 1 0 3em; max-width: 70%; overflow-wrap: break-word; text-align: end; white-space: pre-line }
.figure { flex-wrap: wrap; row-gap: 0 }
.figure span { flex: 1 1 5em }
.line.figure span + span { flex: none; max-width: none; margin-inline-start: auto; white-space: nowrap }
.strong { font-weight: bold }
.flagged { margin: .2em 0; padding: .1em .3em; border: 2px solid; font-weight: bold }`;

/** A browser would break a figure after its sign, or anywhere on a narrow roll. */
const FIGURE = /^\D{0,5}[\d,.]{1,16}$/;

function lineHtml({ label, value, strong, flagged }: SlipLine): string {
  const look = present([
    'line',
    flagged ? 'flagged' : strong && 'strong',
    FIGURE.test(value) && 'figure',
  ]).join(' ');
  return `<p class="${look}"><span>${escapeHtml(label)}</span> <span>${escapeHtml(value)}</span></p>`;
}

function sectionHtml({ title, lines, text }: SlipSection): string {
  const heading = title === undefined ? '' : `<h3>${escapeHtml(title)}</h3>`;
  const paragraph = text === undefined ? '' : `<p>${escapeHtml(text)}</p>`;
  return `<section>${heading}${lines.map(lineHtml).join('')}${paragraph}</section>`;
}

function noteHtml(text: string | null | undefined): string {
  return text ? `<p class="note">${escapeHtml(text)}</p>` : '';
}

export function slipHtml(slip: Slip): string {
  const title = escapeHtml(slip.title);
  const marks = slip.marks.map((mark) => `<p class="mark">${escapeHtml(mark)}</p>`).join('');
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${STYLE}</style></head><body><header><h1>${escapeHtml(slip.heading)}</h1><p>${escapeHtml(slip.subheading)}</p>${noteHtml(slip.address)}<h2>${title}</h2>${marks}</header>${slip.sections.map(sectionHtml).join('')}${noteHtml(slip.footer)}</body></html>`;
}
