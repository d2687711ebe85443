import { defineMessages } from '../defineMessages';

export const calendar = defineMessages({
  en: {
    mostly: {
      high: 'Mostly pleasant days',
      neutral: 'Mostly so-so days',
      low: 'Mostly heavy days',
      mixed: 'A mix of different days',
    },
    daysLogged_one: '{{count}} day logged',
    daysLogged_other: '{{count}} days logged',
    average: 'average Pleasure {{value}}',
    toneDays: '{{tone}} {{days}}',
  },
  ko: {
    mostly: {
      high: '기분 좋은 날이 많았어요',
      neutral: '무난한 날이 많았어요',
      low: '가라앉은 날이 많았어요',
      mixed: '이런 날도 저런 날도 있었어요',
    },
    daysLogged_other: '{{count}}일 기록',
    average: '평균 기분 {{value}}',
    toneDays: '{{tone}} {{days}}일',
  },
});
