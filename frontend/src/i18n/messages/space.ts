import { defineMessages } from '../defineMessages';

export const space = defineMessages({
  en: {
    shape: {
      exuberant: 'Mostly pleasant and energised',
      relaxed: 'Mostly pleasant and calm',
      anxious: 'Mostly uneasy and keyed up',
      bored: 'Mostly low in mood and energy',
      centre: 'Mostly near the middle',
      pleasant: 'Mostly on the pleasant side',
      unpleasant: 'Mostly on the heavy side',
      spread: 'A mix of different moods',
      tooFew: 'Too few to show a pattern',
    },
    situation: 'Situation',
    all: 'All',
    hint: 'Tap a dot for more.',
    averageKey: '+ is the average.',
    position: 'Pleasure {{pleasure}} · Arousal {{arousal}}',
    seeDot_one: 'See this check-in',
    seeDot_other: 'See these {{count, number}} check-ins',
    inWords: 'Scatter plot of check-ins by Pleasure and Arousal. {{counts}}. Average: {{average}}.',
    leftOut_one: '{{count}} imported check-in has no Arousal, so it is not shown here.',
    leftOut_other:
      '{{count, number}} imported check-ins have no Arousal, so they are not shown here.',
    flatTitle: 'These check-ins have no Arousal',
    flatBody:
      'They were imported with Pleasure alone, so they show in Trend, Calendar and Reports. New check-ins will appear here.',
  },
  ko: {
    shape: {
      exuberant: '주로 기분 좋고 활기찼어요',
      relaxed: '주로 기분 좋고 차분했어요',
      anxious: '주로 불편하고 긴장된 상태였어요',
      bored: '주로 가라앉고 기운이 없었어요',
      centre: '주로 보통에 가까웠어요',
      pleasant: '기분 좋은 쪽에 많이 모여 있어요',
      unpleasant: '안 좋은 쪽에 많이 모여 있어요',
      spread: '여러 기분이 섞여 있어요',
      tooFew: '패턴을 보기에는 기록이 적어요',
    },
    situation: '상황',
    all: '전체',
    hint: '점을 눌러 보세요.',
    averageKey: '+ 표시는 평균이에요.',
    position: '기분 {{pleasure}} · 에너지 {{arousal}}',
    seeDot_other: '선택한 기록 {{count, number}}개 보기',
    inWords: '기록을 기분과 에너지에 따라 찍은 분포도예요. {{counts}}. 평균: {{average}}.',
    leftOut_other: '가져온 기록 {{count, number}}개는 에너지 값이 없어서 여기에 표시되지 않아요.',
    flatTitle: '에너지 값이 없는 기록이에요',
    flatBody:
      '기분 값만 가져온 기록은 추이, 달력, 리포트에서 볼 수 있어요. 새로 남기는 기록은 여기에 나타나요.',
  },
});
