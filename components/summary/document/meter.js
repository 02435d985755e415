import { buildHtml } from '../../../utils/html.js';

export function renderMeter(fraction, color) {
  return buildHtml`<div class="track">
    <div style="width: ${fraction * 100}%; background: ${color}"></div>
  </div>`;
}
