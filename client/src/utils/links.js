import LinkifyIt from 'linkify-it';

const WEB_SCHEMAS = ['http:', 'https:'];
// LRO and RLO can make an address read as another one.
const BIDI_OVERRIDE = /[\u202D\u202E]/;

const linkify = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false });

function findWebLinks(text) {
  if (BIDI_OVERRIDE.test(text)) return [];
  return (linkify.match(text) ?? []).filter(({ schema }) => WEB_SCHEMAS.includes(schema));
}

/** Splits `text` into `{ text, url? }` segments. Only http and https addresses get a `url`. */
export function splitLinks(text) {
  const segments = [];
  let offset = 0;
  for (const { index, lastIndex, raw, schema } of findWebLinks(text)) {
    // Android matches a scheme case-sensitively, and keyboards capitalise the first letter.
    const url = schema + raw.slice(schema.length);
    segments.push({ text: text.slice(offset, index) }, { text: raw, url });
    offset = lastIndex;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
