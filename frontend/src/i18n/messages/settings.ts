import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    group: { checkIns: 'Check-ins', appearance: 'Appearance', privacy: 'Privacy', backup: 'Backup', data: 'Your data', help: 'Help' },
    page: { Account: 'Account', Subscription: 'Subscription', Prompts: 'Notification windows', Situations: 'Your situations', AiSettings: 'AI and notes', Export: 'Export entries', Import: 'Import entries', ShareReport: 'Report to share', HelpLines: 'Help lines', Support: 'Contact support', About: 'About Pado' },
    passkeyAccount: 'Signed in with a passkey',
    tier: { free: 'Free', premium: 'Premium' },
    promptsPerDay: '{{times}} a day',
    haptics: 'Haptics',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    on: 'On',
    off: 'Off',
  },
  ko: {
    title: '설정',
    group: { checkIns: '기분 기록', appearance: '화면', privacy: '개인정보', backup: '백업', data: '내 데이터', help: '도움' },
    page: { Account: '계정', Subscription: '구독', Prompts: '알림 시간대', Situations: '나만의 상황', AiSettings: 'AI와 메모', Export: '기록 내보내기', Import: '기록 가져오기', ShareReport: '공유용 리포트', HelpLines: '마음 상담 전화', Support: '문의하기', About: '파도 정보' },
    passkeyAccount: '패스키로 로그인했어요',
    tier: { free: '무료', premium: '프리미엄' },
    promptsPerDay: '하루 {{times}}회',
    haptics: '진동',
    language: '언어',
    theme: '테마',
    themes: { system: '시스템', light: '라이트', dark: '다크' },
    on: '켜짐',
    off: '꺼짐',
  },
});
