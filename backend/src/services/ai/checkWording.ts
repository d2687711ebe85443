import type { ActionKey } from '@pado/core/actions/catalogue';
import type { Locale } from '@pado/core/model/settings';
import { AiFailure } from './AiFailure';
import { figuresIn } from './figuresIn';

/** What a piece of wording may draw on. */
export interface Grounds {
  locale: Locale;
  facts: unknown;
  /** Notes may bring up a subject, but never a figure. */
  notes?: string[];
  maxLength: number;
}

/** Triggers and actions that a sentence cannot mention by accident, in both languages. */
const NAMES = [
  /commut|출퇴근/,
  /meeting|(?<![\d기사])회의/,
  /(?<!(?:breathing|grounding|this|short) )exercis|workout|\bgym|(?<!호흡 )운동|헬스/,
  /caf[eé]\b|카페/,
  /\bwalk|"steps"|산책/,
  /stretching|스트레칭/,
  /meditat|명상/,
  /music|음악/,
  /\byoga|(?<![가-힣])요가/,
  /"mon"|monday|월요일/,
  /"tue"|tuesday|화요일/,
  /"wed"|wednesday|수요일/,
  /"thu"|thursday|목요일/,
  /"fri"|friday|금요일/,
  /"sat"|saturday|토요일/,
  /"sun"|sunday|일요일/,
];
/** Actions with a number in their name, which is then no figure. */
const NUMBERED_NAMES: Partial<Record<ActionKey, RegExp>> = {
  grounding: /\b(?:five|5)[ -]senses|(?:다섯|\b5) ?가지 감각/g,
  threeGoodThings:
    /\b(?:three|3)[ -]good[ -]things|(?:좋았던|좋은) 일 (?:세|3) ?가지|(?:세|\b3) ?가지 (?:좋았던|좋은) 일/g,
};
const RATIO = /%|per ?cent|twice as|times (?:as|more|higher|lower)|퍼센트|(?:\d|두|세) ?배/;
const CLINICAL =
  /depress(?:ion|ive)|disorder|bipolar|diagnos|medicat|우울증|조울|장애(?!물)|진단|복용/;
const LINK = /https?:|www\.|\S@\S/;
const EVERYDAY_ENGLISH =
  /\b(?:your?|the|and|but|of|to|at|for|with|than|this|it|is|be|was|may|can)\b/;
/** A headline or a short question may do without any of those words. */
const FEW_WORDS = 9;

function isWrittenIn(locale: Locale, text: string): boolean {
  const letters = (script: RegExp) => text.match(script)?.length ?? 0;
  const all = letters(/\p{L}/gu);
  if (locale === 'ko') return letters(/\p{Script=Hangul}/gu) > 0.8 * all;
  const readsAsEnglish = text.split(' ').length <= FEW_WORDS || EVERYDAY_ENGLISH.test(text);
  return all > 0 && letters(/[a-z]|(?<=caf)é/g) === all && readsAsEnglish;
}

function withoutNumberedNames(text: string, facts: string): string {
  return Object.entries(NUMBERED_NAMES)
    .filter(([action]) => facts.includes(`"${action.toLowerCase()}"`))
    .reduce((rest, [, name]) => rest.replace(name, ''), text);
}

function statesOnly(given: number[], text: string): boolean {
  // "0.3 lower" may drop the sign of -0.3, but a sign that is written must be right.
  const isGiven = (figure: string) =>
    given.some((value) => Number(figure) === (/^[+-]/.test(figure) ? value : Math.abs(value)));
  return !RATIO.test(text) && figuresIn(text).every(isGiven);
}

/** Returns the wording as one tidy line, or throws if it says more than it was told. */
export function checkWording(wording: string, grounds: Grounds): string {
  const line = wording.normalize('NFC').replace(/\s+/g, ' ').trim();
  const text = line.toLowerCase();
  const facts = JSON.stringify(grounds.facts).toLowerCase();
  const offered = [facts, ...(grounds.notes ?? [])].join(' ').toLowerCase();

  if (line.length > grounds.maxLength) throw new AiFailure('too_long');
  if (!isWrittenIn(grounds.locale, text)) throw new AiFailure('wrong_language');
  if (!statesOnly(figuresIn(facts).map(Number), withoutNumberedNames(text, facts))) {
    throw new AiFailure('figure_not_given');
  }
  if (NAMES.some((name) => name.test(text) && !name.test(offered))) {
    throw new AiFailure('not_offered');
  }
  if (CLINICAL.test(text) || LINK.test(text)) throw new AiFailure('out_of_voice');
  return line;
}
