const NO_VALUE = /^(?:|-|#?n\/?a|nan|null|none)$/i;
const NUMBER = /^[+-]?(?:\d+|\d*\.\d+)(?:e[+-]?\d+)?$/i;

/** `Full Date`, `full_date` and `fullDate` are one key. */
export const foldKey = (text: string): string => text.toLowerCase().replace(/[^a-z\d]/g, '');

export function readOptional(text: string): string | undefined {
  return NO_VALUE.test(text) ? undefined : text;
}

/** Reads `-0,5`, `(0.5)` or `1,250.5`. Other text is passed on, to be quoted in the row's flaw. */
export function readNumber(text: string): number | string | undefined {
  if (NUMBER.test(text)) return Number(text);
  const plain = text
    .normalize('NFKC')
    .replace(/^'/, '')
    .replace('−', '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(/[ ,.'](?=\d{3}[,.])/g, '')
    .replace(',', '.');
  return NUMBER.test(plain) ? Number(plain) : readOptional(text);
}
