import { defineMessages } from '../defineMessages';

export const terms = defineMessages({
  en: {
    care: {
      title: 'Pado is not medical care',
      body: 'Pado is a tool for noticing your own moods. It does not diagnose or treat anything, and nobody watches your check-ins. In a crisis, call a help line or your local emergency number.',
    },
    account: {
      title: 'Your account and your data',
      body: 'By using Pado you accept these terms. You must be at least 14, or older where local law asks for it.\nWhat you record is yours. You allow us to store and process it only to run Pado for you, as the privacy policy describes. Keep your recovery code safe: without it or a signed-in phone, nobody can restore your notes and places.',
    },
    insights: {
      title: 'Patterns and suggestions',
      body: 'A pattern shows what tends to go together, not what causes what. Text written by AI is marked, and can be wrong. Skip any suggested action that doesn’t suit your health or your surroundings.',
    },
    premium: {
      title: 'Premium',
      body: 'The free plan has 3 check-ins and 1 AI insight a day, and shows ads. Premium has unlimited check-ins, up to 20 AI requests a day, AI reports, 12 more actions, no ads and priority support.\nYour store account is charged the price shown when you confirm, and again each month or year unless you cancel at least 24 hours before the period ends. One subscription serves one Pado account, on all its phones.',
    },
    cancelling: {
      title: 'Cancelling and refunds',
      body: 'Cancel in your store’s subscription settings. Premium then runs to the end of the period you paid for. Deleting the app or your account does not cancel it.\nRefunds are handled by the store under its rules and your local law, and end Premium. When Premium ends, all your check-ins stay.',
    },
    service: {
      title: 'The service',
      body: 'Don’t use Pado to break the law, reach other people’s data or disrupt the service; we may close an account that does. You can delete your account at any time in Settings.\nSync and AI may sometimes be unavailable. Changes to these terms appear on this page. Nothing here limits your rights under consumer law.',
    },
  },
  ko: {
    care: {
      title: '파도는 의료 서비스가 아니에요',
      body: '파도는 내 기분을 알아차리도록 돕는 도구예요. 진단이나 치료를 하지 않고, 기록을 지켜보는 사람도 없어요. 위급할 때는 상담 전화나 긴급 전화로 연락해 주세요.',
    },
    account: {
      title: '계정과 기록',
      body: '파도를 이용하면 이 약관에 동의한 것으로 봐요. 만 14세 이상이어야 하고, 거주 지역의 법이 더 높은 나이를 정했다면 그에 따라요.\n기록은 작성한 사람의 것이에요. 파도는 개인정보 처리방침에 적힌 대로 서비스를 제공하는 데에만 기록을 저장하고 처리해요. 복구 코드는 잘 보관해 주세요. 복구 코드도 로그인된 휴대폰도 없으면 누구도 메모와 장소를 복원할 수 없어요.',
    },
    insights: {
      title: '패턴과 추천',
      body: '패턴은 함께 나타나는 경향일 뿐 원인을 뜻하지 않아요. AI가 쓴 글에는 표시가 있고, 틀릴 수 있어요. 건강 상태나 주변 상황에 맞지 않는 추천 활동은 건너뛰어 주세요.',
    },
    premium: {
      title: '프리미엄',
      body: '무료 요금제는 하루에 기분 기록 3회와 AI 인사이트 1회를 제공하고 광고를 표시해요. 프리미엄은 무제한 기록, 하루 최대 20회의 AI 요청, AI 리포트, 추가 활동 12가지, 광고 제거, 문의 우선 처리를 제공해요.\n구매를 확정하면 표시된 금액이 스토어 계정으로 결제되고, 기간이 끝나기 24시간 전까지 해지하지 않으면 매월 또는 매년 자동 결제돼요. 구독 하나는 파도 계정 하나에 적용되고, 그 계정의 모든 휴대폰에서 쓸 수 있어요.',
    },
    cancelling: {
      title: '해지와 환불',
      body: '해지는 스토어의 구독 설정에서 해요. 해지해도 결제한 기간이 끝날 때까지 프리미엄을 쓸 수 있어요. 앱이나 계정을 삭제해도 구독은 해지되지 않아요.\n환불은 스토어 정책과 관련 법에 따라 스토어가 처리하고, 환불되면 프리미엄이 끝나요. 프리미엄이 끝나도 기록은 지워지지 않아요.',
    },
    service: {
      title: '서비스 이용',
      body: '법을 어기거나, 다른 사람의 데이터에 접근하거나, 서비스를 방해하는 계정은 이용이 중단될 수 있어요. 계정은 설정에서 언제든 삭제할 수 있어요.\n동기화와 AI는 일시적으로 멈출 수 있어요. 약관이 바뀌면 이 화면에 반영해요. 이 약관은 소비자 보호 법령에 따른 권리를 제한하지 않아요.',
    },
  },
});
