export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

// Markup, or anything outside the Char production of XML 1.0.
const UNSAFE_CHARACTER =
  /[&<>"]|[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Escapes text for an element or a quoted attribute. A character that XML cannot hold becomes a space. */
export function escapeXml(text: string): string {
  return text.replace(UNSAFE_CHARACTER, match => ENTITIES[match] ?? ' ');
}

/** Formats one text element for each value that is not empty. */
export function formatElements(
  textsByName: Record<string, string | null | undefined>,
): string {
  let xml = '';
  for (const name in textsByName) {
    const text = textsByName[name];
    if (text) {
      xml += `<${name}>${escapeXml(text)}</${name}>`;
    }
  }
  return xml;
}
