import { defineMessages } from '../defineMessages';

export const trend = defineMessages({
  en: {
    before: 'the {{days}} days before',
    hint: 'Daily averages. Tap or slide to see a day.',
    smoothedHint: 'Lines show 7-day averages. Tap for a day.',
    allOff: 'Switch a line on below.',
    seeDay_one: 'See the check-in on {{date}}',
    seeDay_other: 'See the {{count, number}} check-ins on {{date}}',
    inWords: 'Line chart of daily averages from −1 to +1, with {{logged}} of {{days}} days logged.',
    lineInWords: '{{axis}}: lowest {{lowest}}, highest {{highest}}, latest {{latest}}.',
  },
  ko: {
    before: '이전 {{days}}일',
    hint: '하루 평균이에요. 누르거나 밀어서 살펴보세요.',
    smoothedHint: '선은 7일 평균이에요. 누르면 그날 값이 보여요.',
    allOff: '아래에서 보고 싶은 선을 켜 주세요.',
    seeDay_other: '{{date}} 기록 {{count, number}}개 보기',
    inWords:
      '하루 평균을 −1부터 +1까지 나타낸 선 그래프예요. {{days}}일 중 {{logged}}일 기록했어요.',
    lineInWords: '{{axis}}: 최저 {{lowest}}, 최고 {{highest}}, 최근 {{latest}}.',
  },
});
