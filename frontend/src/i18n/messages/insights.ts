import { defineMessages } from '../defineMessages';

export const insights = defineMessages({
  en: {
    segment: {
      trend: 'Trend',
      space: 'Space',
      calendar: 'Calendar',
      reports: 'Reports',
      triggers: 'Triggers',
    },
    tooFewTitle: 'Log 5 check-ins to see patterns.',
    tooFewBody: 'Your trend, your calendar and what moves your mood will appear here.',
    progress: '{{done}} of {{needed}} logged',
  },
  ko: {
    segment: {
      trend: '추이',
      space: '분포',
      calendar: '달력',
      reports: '리포트',
      triggers: '요인',
    },
    tooFewTitle: '5번 기록하면 패턴이 보여요.',
    tooFewBody: '기분의 흐름과 달력, 기분을 움직이는 요인이 여기에 나타나요.',
    progress: '{{needed}}번 중 {{done}}번 기록했어요',
  },
});
