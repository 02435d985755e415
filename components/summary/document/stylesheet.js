import { Markup } from '../../../utils/html.js';
import { PALETTES } from '../../ui/theme.js';

const colors = PALETTES.light;

const RULES = `
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body { font: 12.5px/17px Figtree, sans-serif; text-rendering: geometricPrecision; color: ${colors.textPrimary}; }
  h1, h3, .figure { font-family: Fraunces, serif; font-weight: 500; }
  h1 { font-size: 28px; line-height: 36px; }
  h2 { font-size: 10.5px; font-weight: 600; letter-spacing: 1.3px; text-transform: uppercase; color: ${colors.gold}; }
  h3 { font-size: 20px; line-height: 27px; }
  strong, th, dt { font-weight: 600; }
  section { margin-top: 22px; break-inside: avoid; }
  .note { font-size: 10.5px; line-height: 14px; color: ${colors.textSecondary}; }
  .row { display: flex; align-items: center; justify-content: space-between; gap: 16px; }

  header { padding: 15px 20px; border-radius: 16px; background: ${colors.background}; }
  .brand { text-align: right; }
  .brand .figure { font-size: 18px; line-height: 36px; color: ${colors.gold}; }
  footer { margin-top: 14px; padding-top: 8px; border-top: 1px solid ${colors.outline}; }

  .scores { display: flex; gap: 8px; margin: 8px 0 10px; }
  .score { flex: 1; padding: 8px 12px 11px; border: 1px solid ${colors.outline}; border-radius: 12px; }
  .score .figure { margin-right: 3px; font-size: 26px; line-height: 32px; }
  .track { height: 7px; border-radius: 4px; background: ${colors.surfaceVariant}; }
  .track div { height: 100%; border-radius: 4px; }

  table { width: 100%; margin-bottom: 6px; border-collapse: collapse; }
  th, td { padding: 3.5px 0; border-bottom: 1px solid ${colors.outline}; text-align: left; }
  th + th, td + td { width: 74px; text-align: center; }
  .answer { display: inline-block; width: 28px; border-radius: 9px; line-height: 17px; font-weight: 600; }

  .columns { display: flex; gap: 28px; }
  .columns section { flex: 1; min-width: 0; }
  svg { display: block; width: 100%; margin: 6px 0; }
  polyline { fill: none; stroke: ${colors.green}; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
  text { font-size: 9px; fill: ${colors.textSecondary}; }
  text.value { font-size: 10px; font-weight: 600; fill: ${colors.textPrimary}; }
  .outcome { display: grid; grid-template-columns: 56px 1fr 30px; align-items: center; margin-top: 2px; }
  .outcome strong { text-align: right; }
  .empty { margin-top: 8px; padding: 32px 20px; border-radius: 12px; text-align: center; background: ${colors.background}; color: ${colors.textSecondary}; }

  .records { margin-top: 0; break-before: page; page-break-before: always; }
  article { margin-top: 8px; padding: 9px 14px; border: 1px solid ${colors.outline}; border-radius: 12px; }
  article .row { white-space: nowrap; }
  .emotion { flex: 1; overflow: hidden; text-overflow: ellipsis; text-align: right; }
  .badge { padding: 1px 10px; border-radius: 9px; background: ${colors.goldContainer}; }
  dl { display: grid; grid-template-columns: 112px minmax(0, 1fr); gap: 4px 0; margin-top: 5px; font-size: 11.5px; line-height: 14px; }
  dt { color: ${colors.textSecondary}; }
  dt:last-of-type { color: ${colors.green}; }
  dd { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; overflow-wrap: anywhere; }
`;

function renderFontFace(family, weight, url) {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url("${url}"); }`;
}

/** Each page fits in 654×900 CSS pixels, the area common to Letter and A4 at WebKit's print scale. */
export function renderStylesheet({ page, fontUrls }) {
  return new Markup(`<style>
    @page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }
    ${renderFontFace('Fraunces', 500, fontUrls.heading)}
    ${renderFontFace('Figtree', 400, fontUrls.regular)}
    ${renderFontFace('Figtree', 600, fontUrls.semibold)}
    ${RULES}
  </style>`);
}
