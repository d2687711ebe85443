/** Breaks text between words where it can. What does not fit in `maxLines` becomes an ellipsis. */
export function wrapText(
  text: string,
  fits: (line: string) => boolean,
  maxLines: number,
): string[] {
  if (fits(text)) return [text];
  const ending = maxLines === 1 ? '…' : '';
  let length = 1;
  while (length < text.length && fits(text.slice(0, length + 1) + ending)) length++;
  if (ending) return [text.slice(0, length).trimEnd() + ending];

  const lastSpace = text.lastIndexOf(' ', length);
  const end = lastSpace > 0 ? lastSpace : length;
  return [text.slice(0, end), ...wrapText(text.slice(end).trimStart(), fits, maxLines - 1)];
}
