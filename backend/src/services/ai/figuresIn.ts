const words = (list: string, first: number, step = 1): [string, number][] =>
  list.split(' ').map((word, index) => [word, first + index * step]);

// "One" and "한" are left out: they are far more often an article than a count.
const NUMBER_WORDS = new Map([
  ...words('two three four five six seven eight nine ten eleven twelve', 2),
  ...words('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13),
  ...words('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
  ...words('두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두 열세 열네 열다섯', 2),
  ...words('스무 서른 마흔', 20, 10),
  ...words('이틀 사흘 나흘 닷새 엿새', 2),
  ...words('열흘 보름', 10, 5),
]);

const DIGITS = /(?:(?<![\p{L}\d])[+-])?(?:\d+(?:,\d{3})*(?:\.\d+)?|(?<!\p{L})\.\d+)/gu;
const WORD =
  /[a-z]+|이틀|[사나열]흘|[닷엿]새|보름|(?<![가-힣])[가-힣]{1,3}?(?= ?(?:번|개|차례|시간|가지))/g;

/** Every number that a text states, in digits or in words, with its sign if one is written. */
export function figuresIn(text: string): string[] {
  const plain = text.normalize('NFKC').toLowerCase().replace(/[−–]/g, '-');
  const inDigits = (plain.match(DIGITS) ?? []).map((digits) => digits.replaceAll(',', ''));
  const inWords = (plain.match(WORD) ?? []).flatMap((word) => NUMBER_WORDS.get(word) ?? []);
  return [...inDigits, ...inWords.map(String)];
}
