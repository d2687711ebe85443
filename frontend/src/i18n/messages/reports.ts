import { defineMessages } from '../defineMessages';

export const reports = defineMessages({
  en: {
    lastSevenDays: 'Last 7 days',
    before: { weekly: 'the week before', monthly: 'the month before' },
    basis: '{{checkIns}} on {{days}}',
    averages: 'Averages',
    spread: 'SD {{sd}}',
    noSpread: 'One check-in',
    difference: '{{difference}} from {{before}}',
    verdict: { higher: 'Higher', lower: 'Lower' },
    same: 'same as {{before}}',
    key: {
      gauge: 'The dot is the average, and the band one standard deviation (SD) each way.',
      ring: 'The ring is {{before}}.',
      arrow: 'Only a change beyond your daily ups and downs gets an arrow.',
      untested: 'Too few days were logged to tell a change from chance.',
    },
    highlights: 'Feelings and situations',
    topLabel: 'Most frequent feeling',
    situation: {
      best: 'Brightest situation',
      worst: 'Heaviest situation',
      commonest: 'Most frequent situation',
    },
    dayParts: {
      title: 'Through the day',
      contrast: 'Brighter {{brightest}} than {{heaviest}}',
      level: 'No time of day clearly stands out',
    },
    health: {
      title: 'Steps and sleep',
      steps: {
        name: 'Steps',
        higher: 'Days with more steps tended to be brighter',
        lower: 'Days with more steps tended to be heavier',
        unclear: 'No clear link with steps',
      },
      sleep: {
        name: 'Sleep',
        higher: 'Days with more sleep tended to be brighter',
        lower: 'Days with more sleep tended to be heavier',
        unclear: 'No clear link with sleep',
      },
      figures: 'Correlation {{r}} · {{days}} days',
      tooFew:
        'A correlation needs {{needed}} days with both a reading and a check-in. You have {{days}}.',
      unvaried: 'The readings or your mood never varied, so there is no correlation.',
      widened: 'Where the week had too few days, Pado used the {{days}} days ending with it.',
      caution:
        'A correlation runs from −1 to +1. It shows what went together, not what caused what.',
    },
  },
  ko: {
    lastSevenDays: '최근 7일',
    before: { weekly: '이전 주', monthly: '이전 달' },
    basis: '{{days}} 동안 {{checkIns}}',
    averages: '평균',
    spread: '표준편차 {{sd}}',
    noSpread: '기록 1개',
    difference: '{{before}} 대비 {{difference}}',
    verdict: { higher: '높아짐', lower: '낮아짐' },
    same: '{{before, 와/과}} 같음',
    key: {
      gauge: '점은 평균, 띠는 표준편차 범위예요.',
      ring: '고리는 {{before}} 평균이에요.',
      arrow: '평소의 기복보다 큰 변화에만 화살표가 붙어요.',
      untested: '기록한 날이 적어서 우연한 차이일 수도 있어요.',
    },
    highlights: '감정과 상황',
    topLabel: '가장 자주 느낀 감정',
    situation: {
      best: '기분이 가장 좋았던 상황',
      worst: '기분이 가장 안 좋았던 상황',
      commonest: '가장 자주 기록한 상황',
    },
    dayParts: {
      title: '시간대별 기분',
      contrast: '{{heaviest}} 비해 {{brightest}} 기분이 더 좋았어요',
      level: '뚜렷하게 다른 시간대는 없어요',
    },
    health: {
      title: '걸음 수와 수면',
      steps: {
        name: '걸음 수',
        higher: '많이 걸은 날 기분이 더 좋은 편이었어요',
        lower: '많이 걸은 날 기분이 가라앉는 편이었어요',
        unclear: '걸음 수와 뚜렷한 관련은 없어요',
      },
      sleep: {
        name: '수면',
        higher: '오래 잔 날 기분이 더 좋은 편이었어요',
        lower: '오래 잔 날 기분이 가라앉는 편이었어요',
        unclear: '수면과 뚜렷한 관련은 없어요',
      },
      figures: '상관계수 {{r}} · {{days}}일 기준',
      tooFew: '측정값과 기분 기록이 모두 있는 날이 {{needed}}일 필요해요. 지금은 {{days}}일이에요.',
      unvaried: '측정값이나 기분이 늘 같아서 상관계수를 구할 수 없어요.',
      widened: '한 주로 부족한 항목은 해당 주를 포함한 {{days}}일을 살펴봤어요.',
      caution: '상관계수는 −1부터 +1까지예요. 함께 움직인 정도일 뿐, 원인을 뜻하지는 않아요.',
    },
  },
});
