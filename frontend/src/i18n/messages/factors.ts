import { defineMessages } from '../defineMessages';

/** Each factor has a title, and a phrase that says when it applies, for use inside a sentence. */
export const factors = defineMessages({
  en: {
    situation: {
      work: { name: 'Work', when: 'while working' },
      commute: { name: 'Commuting', when: 'on your commute' },
      meeting: { name: 'Meetings', when: 'around meetings' },
      exercise: { name: 'Exercise', when: 'around exercise' },
      social: { name: 'Social time', when: 'in company' },
      home: { name: 'Home', when: 'at home' },
      cafe: { name: 'Cafes', when: 'in cafes' },
      other: { name: 'Other moments', when: 'in moments tagged “Other”' },
    },
    ownSituation: { name: '{{name}}', when: 'around “{{name}}”' },
    place: {
      home: { name: 'Where you live', when: 'in the place you call home' },
      work: { name: 'A place you work', when: 'at one place where you work' },
      school: { name: 'School', when: 'at school' },
      cafe: { name: 'A cafe you visit', when: 'at one cafe you visit' },
      gym: { name: 'The gym', when: 'at the gym' },
      outdoors: { name: 'An outdoor spot', when: 'at one outdoor spot' },
      transit: { name: 'A stop on your way', when: 'at one point of your journey' },
      other: { name: 'A familiar place', when: 'at one place you return to' },
    },
    daypart: {
      morning: { name: 'Mornings', when: 'in the morning' },
      afternoon: { name: 'Afternoons', when: 'in the afternoon' },
      evening: { name: 'Evenings', when: 'in the evening' },
      night: { name: 'Nights', when: 'at night' },
    },
    weekday: { name: '{{name}}s', when: 'on {{name}}s' },
  },
  ko: {
    situation: {
      work: { name: '업무', when: '일할 때' },
      commute: { name: '출퇴근', when: '출퇴근길에' },
      meeting: { name: '회의', when: '회의가 있을 때' },
      exercise: { name: '운동', when: '운동할 때' },
      social: { name: '모임', when: '사람들과 어울릴 때' },
      home: { name: '집', when: '집에 있을 때' },
      cafe: { name: '카페', when: '카페에 있을 때' },
      other: { name: '기타 상황', when: '‘기타’ 상황에서' },
    },
    ownSituation: { name: '{{name}}', when: '‘{{name}}’ 상황에서' },
    place: {
      home: { name: '사는 곳', when: '사는 곳에 머물 때' },
      work: { name: '일하는 곳', when: '일하는 곳에 있을 때' },
      school: { name: '학교', when: '학교에 있을 때' },
      cafe: { name: '자주 가는 카페', when: '자주 가는 카페에서' },
      gym: { name: '헬스장', when: '헬스장에 있을 때' },
      outdoors: { name: '야외 장소', when: '자주 찾는 야외 장소에서' },
      transit: { name: '오가는 길목', when: '오가는 길목에서' },
      other: { name: '자주 가는 곳', when: '자주 가는 곳에서' },
    },
    daypart: {
      morning: { name: '아침', when: '아침에' },
      afternoon: { name: '오후', when: '오후에' },
      evening: { name: '저녁', when: '저녁에' },
      night: { name: '밤', when: '밤에' },
    },
    weekday: { name: '{{name}}', when: '{{name}}에' },
  },
});
