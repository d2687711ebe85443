import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    version: 'Version {{version}}',
    story:
      'Pado is Korean for “wave”. Each check-in is drawn as one: its colour is how pleasant you feel, its choppiness is your energy, and its level is your sense of control.',
    notMedical: 'Pado helps you reflect. It does not diagnose or treat any condition.',
    page: { privacy: 'Privacy policy', terms: 'Terms of use' },
    licences: 'Licences',
    group: {
      map: 'Map data',
      fonts: 'Fonts',
      native: 'Built-in libraries',
      software: 'Open-source packages',
    },
    readOnline: 'Read the licence online',
    cannotOpen: 'This phone couldn’t open {{address}}. Please try it on another phone.',
  },
  ko: {
    version: '버전 {{version}}',
    story:
      '파도는 기록 하나하나를 물결로 그려요. 색은 기분을, 출렁임은 에너지를, 물 높이는 주도권을 나타내요.',
    notMedical: '파도는 마음을 돌아보도록 돕는 앱이에요. 질환을 진단하거나 치료하지 않아요.',
    page: { privacy: '개인정보 처리방침', terms: '이용약관' },
    licences: '라이선스',
    group: {
      map: '지도 데이터',
      fonts: '글꼴',
      native: '내장 라이브러리',
      software: '오픈 소스 패키지',
    },
    readOnline: '웹에서 라이선스 보기',
    cannotOpen: '이 휴대폰에서는 연결할 수 없어요. 다른 휴대폰에서 시도해 주세요: {{address}}',
  },
});
