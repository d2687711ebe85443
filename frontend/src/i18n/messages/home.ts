import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    greeting: {
      morning: 'Good morning',
      afternoon: 'Good afternoon',
      evening: 'Good evening',
      night: 'A quiet hour',
    },
    continueDraft: 'Continue your check-in',
    left_one: '{{count}} free check-in left today',
    left_other: '{{count}} free check-ins left today',
    noneLeft: 'Your free check-ins return tomorrow',
    emptyTitle: 'No check-ins yet',
    emptyBody: 'One takes a few seconds. They gather here as your day goes on.',
  },
  ko: {
    greeting: {
      morning: '좋은 아침이에요',
      afternoon: '오후는 어떤가요?',
      evening: '오늘도 수고했어요',
      night: '고요한 밤이에요',
    },
    continueDraft: '이어서 기록',
    left_other: '오늘 무료 기록이 {{count}}회 남았어요',
    noneLeft: '무료 기록은 내일 다시 채워져요',
    emptyTitle: '아직 기록이 없어요',
    emptyBody: '몇 초면 충분해요. 오늘의 기록이 여기에 모여요.',
  },
});
