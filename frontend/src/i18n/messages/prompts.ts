import { defineMessages } from '../defineMessages';

export const prompts = defineMessages({
  en: {
    notification: {
      title: 'How are you right now?',
      body: 'Checking in takes a few seconds.',
      channel: 'Check-in prompts',
    },
    perDay: 'Prompts a day',
    aDay: 'a day',
    example: 'An example day. The moments change daily.',
    allOff: 'No window is on, so Pado won’t ask.',
    dial_one: 'A clock of the day, with {{count}} prompt inside your windows',
    dial_other: 'A clock of the day, with {{count}} prompts inside your windows',
    hour: { midnight: 'Midnight', morning: '6 AM', noon: 'Noon', evening: '6 PM' },
    fewerFit_one:
      'Only {{count}} of {{asked}} prompts fits, as they stay {{gap}} minutes apart. Widen a window for more.',
    fewerFit_other:
      'Only {{count}} of {{asked}} prompts fit, as they stay {{gap}} minutes apart. Widen a window for more.',
    windows: 'Windows',
    window: {
      name: 'Window {{number}}',
      start: 'Start of window {{number}}',
      end: 'End of window {{number}}',
      remove: 'Remove window {{number}}',
      add: 'Add a window',
      to: 'to',
      overnight: '{{length}}, overnight',
      fixed: 'One fixed time',
    },
    today: {
      left_one: '{{count}} more prompt to come today.',
      left_other: '{{count}} more prompts to come today.',
      none: 'No more prompts today. They carry on tomorrow.',
      paused: 'You’ve used today’s free check-ins, so prompts pause until tomorrow.',
    },
    denied: 'Notifications are off for Pado. Turn them on in your phone’s settings to get prompts.',
    unasked: 'Allow notifications to get your prompts on this phone.',
    allow: 'Allow notifications',
    failed: 'Your prompts couldn’t be scheduled. Your windows and check-ins are safe.',
  },
  ko: {
    notification: {
      title: '지금 기분이 어때요?',
      body: '몇 초면 기록할 수 있어요.',
      channel: '기분 기록 알림',
    },
    perDay: '하루 알림 횟수',
    aDay: '회',
    example: '예시예요. 실제 알림 시각은 매일 달라져요.',
    allOff: '켜 둔 시간대가 없어서 알림을 보내지 않아요.',
    dial_other: '정해 둔 시간대에 알림 {{count}}회가 표시된 하루 시계',
    hour: { midnight: '자정', morning: '오전 6시', noon: '정오', evening: '오후 6시' },
    fewerFit_other:
      '알림 간격이 {{gap}}분 이상이라 {{asked}}회 중 {{count}}회만 보낼 수 있어요. 시간대를 넓혀 볼까요?',
    windows: '시간대',
    window: {
      name: '시간대 {{number}}',
      start: '시간대 {{number}} 시작',
      end: '시간대 {{number}} 종료',
      remove: '시간대 {{number}} 삭제',
      add: '시간대 추가',
      to: '~',
      overnight: '다음 날까지 {{length}}',
      fixed: '정해진 시각에 한 번',
    },
    today: {
      left_other: '오늘 알림이 {{count}}회 남았어요.',
      none: '오늘 남은 알림은 없어요. 내일 다시 물어볼게요.',
      paused: '오늘의 무료 기록을 모두 남겼어요. 알림은 내일 다시 보낼게요.',
    },
    denied: '파도 알림이 꺼져 있어요. 알림을 받으려면 휴대폰 설정에서 켜 주세요.',
    unasked: '이 휴대폰에서 알림을 받으려면 알림을 허용해 주세요.',
    allow: '알림 허용',
    failed: '알림을 예약하지 못했어요. 시간대와 기록은 그대로 있어요.',
  },
});
