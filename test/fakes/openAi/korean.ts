import type { ActionKey } from '@pado/core/actions/catalogue';
import type { PeriodFacts } from '@pado/core/api/ai';
import type { Subject } from '@pado/core/coach/facts';
import { WEEKDAYS, type Weekday } from '@pado/core/time/localTime';
import { byLevel, feelingWord, paragraph, signed, type Phrasebook } from './Phrasebook';

const SITUATIONS = {
  work: '일할 때',
  commute: '출퇴근길에',
  meeting: '회의 전후로',
  exercise: '운동할 때',
  social: '사람들과 어울릴 때',
  home: '집에 있을 때',
  cafe: '카페에 있을 때',
  other: '어떤 상황에서',
};
const PLACES = {
  home: '집 근처에서',
  work: '직장에서',
  school: '학교에서',
  cafe: '자주 가는 카페에서',
  gym: '운동하는 곳에서',
  outdoors: '자주 찾는 야외 장소에서',
  transit: '이동하는 길에',
  other: '어떤 장소에서',
};
const DAY_PARTS = { morning: '아침', afternoon: '오후', evening: '저녁', night: '밤' };
const OFFERS: Record<ActionKey, string> = {
  breathing: '숨을 길게 내쉬며 속도를 늦춰',
  stretching: '어깨부터 천천히 깨워',
  walk: '바깥 공기를 잠깐 쐬어',
  meditation: '가만히 앉아 중심을 찾아',
  music: '듣고 싶은 노래를 직접 골라',
  savour: '무엇이 좋은지 잠시 느껴',
  pause: '잠깐 멈추고 마음을 살펴',
  coolOff: '잠시 자리를 벗어나 열을 식혀',
  parkWorries: '걱정은 내일까지 종이에 맡겨',
  grounding: '지금 보이고 들리는 것에 집중해',
  muscleRelease: '몸에 들어간 힘부터 풀어',
  selfKindness: '친구에게 하듯 나에게 말을 건네',
  reachOut: '편한 사람에게 안부를 전해',
  tinyTask: '아주 작은 일 하나만 끝내',
  daylight: '창가에서 햇볕을 쬐어',
  windDown: '조명을 낮추고 하루를 마무리해',
  focusSprint: '이 기운을 중요한 일에 써',
  threeGoodThings: '오늘 좋았던 일을 떠올려',
  thankSomeone: '고마운 사람에게 마음을 전해',
};

const dayName = (weekday: Weekday) => `${'일월화수목금토'[WEEKDAYS.indexOf(weekday)]}요일`;
const MOOD = { higher: '밝아지는', lower: '가라앉는' };
const WAS = { higher: '밝았어요', lower: '무거웠어요' };

function when(subject: Subject): string {
  if ('situation' in subject) return SITUATIONS[subject.situation];
  if ('place' in subject) return PLACES[subject.place];
  return `${'weekday' in subject ? dayName(subject.weekday) : DAY_PARTS[subject.dayPart]}에`;
}

const healthLink = ({ measure, direction, days }: PeriodFacts['healthLinks'][number]) =>
  `${days}일을 살펴보니 ${measure === 'steps' ? '많이 걸은' : '오래 잔'} 날 기분이 ${MOOD[direction]} 편이었어요.`;

export const korean: Phrasebook = {
  observation(seen) {
    switch (seen.kind) {
      case 'pattern':
        return `${when(seen.subject)} 기분이 ${MOOD[seen.direction]} ${seen.grade === 'strong' ? '흐름이 보여요.' : '걸까요?'} 기록 ${seen.checkIns}개 중 ${seen.times}개가 그랬어요.`;
      case 'helpfulAction':
        return `잘 맞는 활동이 하나 보여요. 지금까지 ${seen.times}회 했는데, 건너뛴 때보다 다음 기록이 밝은 편이었어요.`;
      case 'healthLink':
        return healthLink(seen);
      case 'weekShift':
        return `최근 7일은 그 전보다 ${WAS[seen.direction]}. 평균 기분이 ${signed(seen.earlierPleasure)}에서 ${signed(seen.pleasure)}까지 움직였어요.`;
      case 'yesterday':
        return `어제(${signed(seen.pleasure)})는 평소(${signed(seen.earlierPleasure)})보다 ${WAS[seen.direction]}. 무엇이 달랐는지 떠올려 볼까요?`;
      case 'energyRhythm':
        return `요즘 에너지는 ${DAY_PARTS[seen.liveliest]}에 차오르고 ${DAY_PARTS[seen.stillest]}에 잦아드는 편이에요.`;
      case 'commonFeeling':
        return `‘${feelingWord('ko', seen.feeling)}’, 최근에 가장 자주 느낀 감정이에요. 기록 ${seen.checkIns}개 중 ${seen.times}개에 남아 있어요.`;
      case 'brightestMoment':
        return `최근에는 ${dayName(seen.weekday)} ${DAY_PARTS[seen.dayPart]}${seen.situation ? `, ${SITUATIONS[seen.situation]}` : '에'} 기분이 가장 좋았어요. 무엇이 좋았는지 떠올려 볼까요?`;
      case 'recentMoment':
        return `${dayName(seen.weekday)} ${DAY_PARTS[seen.dayPart]}에는 마음이 ${byLevel(seen.pleasure, '조금 무거웠네요', '잔잔했네요', '밝았네요')}. 기록이 쌓이면 어떤 때 그런지 보일 거예요.`;
      case 'progress':
        return `${seen.days}일 동안 남긴 기록 ${seen.checkIns}개가 조금씩 흐름을 그려 가고 있어요.`;
    }
  },

  trigger({ subject, direction, grade, overlap }) {
    if (overlap) {
      return `기분이 ${MOOD[direction]} 듯하지만, ${when(overlap.subject)} 남긴 기록과 ${overlap.relation === 'with' ? '많이 겹쳐서' : '거의 겹치지 않아서'} 그렇게 보일 수 있어요.`;
    }
    return grade === 'strong'
      ? `${when(subject)} 기분이 ${MOOD[direction]} 모습이 꾸준히 보여요.`
      : `혹시 ${when(subject)} 기분이 조금 ${MOOD[direction]} 걸까요?`;
  },

  moment({ pleasure, arousal }) {
    const state =
      pleasure < 0
        ? byLevel(arousal, '많이 지친', '조금 가라앉은', '신경이 곤두선')
        : byLevel(arousal, '차분하고 나른한', '마음이 잔잔한', '기운이 넘치는');
    return `지금 ${state} 것 같아요.`;
  },

  offer: (action) => `${OFFERS[action]} 볼까요?`,

  report: ({ length, pleasure, earlierPleasure, brightest, heaviest, ...period }) => ({
    headline: `${byLevel(pleasure, '조금 버거웠던', '잔잔하게 흘러간', '대체로 맑았던')} 한 ${length === 'weekly' ? '주' : '달'}`,
    overview: paragraph(
      `기록 ${period.checkIns}개의 평균 기분은 ${signed(pleasure)} 정도였어요.`,
      earlierPleasure !== null && `그 전 기간에는 ${signed(earlierPleasure)} 정도였고요.`,
      period.arousal !== null &&
        `에너지는 ${byLevel(period.arousal, '낮은', '고른', '높은')} 편이었어요.`,
    ),
    patterns: paragraph(
      brightest && heaviest
        ? `${when(brightest)}(기록 ${brightest.checkIns}개) 기분이 가장 좋았고, ${when(heaviest)}(기록 ${heaviest.checkIns}개) 가장 안 좋았어요.`
        : '눈에 띄게 다른 상황은 없었어요.',
      ...period.healthLinks.map(healthLink),
    ),
    suggestion: brightest
      ? `${when(brightest)} 무엇이 좋았는지 떠올려 보고, 다른 시간에도 조금 가져와 볼까요?`
      : '다음 기록에는 상황도 함께 남겨 볼까요?',
  }),
};
