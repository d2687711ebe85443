const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
  '&#39;': "'",
  '&nbsp;': ' ',
};

const tags = (names: string): string => `</?(?:${names})(?: [\\w-]+=[^<>]{0,300})? ?/?>`;

const STYLE = new RegExp(tags('b|i|u|s|em|strong|strike|del|span|font'), 'gi');
const BLOCK_EDGES = new RegExp(`(?:${tags('p|div|ul|ol|li')})+`, 'gi');
const LINE_BREAK = new RegExp(`${tags('br')}|\r\n?`, 'gi');

/** Daylio's editor saves HTML. Only its own tags go, because people also type `<3` and `<sigh>`. */
export function plainNote(title: string, body: string): string | null {
  const text = body
    .replace(STYLE, '')
    .replace(BLOCK_EDGES, (edges) => (/<li/i.test(edges) ? '\n• ' : '\n'))
    .replace(LINE_BREAK, '\n')
    .replace(/&#?\w{2,4};/g, (entity) => ENTITIES[entity] ?? entity)
    .trim();
  return [title, text].filter(Boolean).join('\n').normalize('NFC') || null;
}
