const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Text that the `buildHtml` tag inserts without escaping. */
export class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that returns Markup. It joins arrays, and escapes every value that is not Markup. */
export function buildHtml([firstLiteral, ...literals], ...values) {
  const parts = values.map((value, index) => serializeValue(value) + literals[index]);
  return new Markup(firstLiteral + parts.join(''));
}
