import { defineMessages } from '../defineMessages';

export const account = defineMessages({
  en: {
    title: 'Account',
    offline: 'Connect to manage your passkeys and signed-in phones.',
    unnamedPhone: 'Unnamed phone',
    remove: 'Remove',
    methods: 'Ways to sign in',
    leaving: 'Leaving',
    email: {
      label: 'E-mail',
      add: 'Add an e-mail address',
      addBody: 'A second way in, if you lose your passkey',
      change: 'Change your e-mail',
      changeBody:
        'We’ll send a code to the new address. After that, the old one no longer signs you in.',
      saved: 'Your e-mail address is saved.',
    },
    passkey: {
      label: 'Passkey',
      add: 'Add a passkey',
      addBody: 'Use your face, fingerprint or screen lock',
      added: 'Your passkey is ready.',
      remove: 'Remove the passkey from {{phone}}',
      removeTitle: 'Remove this passkey?',
      removeBody:
        'It will no longer sign you in. You can then delete it from your password manager too.',
    },
    phones: {
      title: 'Signed-in phones',
      current: 'This phone',
      lastSeen: 'Last used {{date}}',
      remove: 'Remove {{phone}}',
      removeTitle: 'Remove {{phone}}?',
      removeBody:
        'It stops syncing now, and is signed out when it next connects. No check-ins are deleted.',
    },
    signOut: {
      label: 'Sign out',
      title: 'Sign out of this phone?',
      body: 'Prompts stop, and your check-ins stay encrypted on this phone until you sign in again.',
      unsent_one:
        '{{count}} change isn’t backed up yet. It will sync only when you sign in on this phone again.',
      unsent_other:
        '{{count, number}} changes aren’t backed up yet. They will sync only when you sign in on this phone again.',
      passkeyOnly: 'This account has no e-mail address, so you’ll need your passkey to return.',
    },
    delete: {
      label: 'Delete account',
      title: 'Delete your account?',
      body: 'Every check-in, note and insight is erased from the server and this phone, and from your other phones when they next connect. This can’t be undone.',
      subscription:
        'This doesn’t end a subscription. Cancel that separately in the App Store or Google Play.',
      exportFirst: 'Export first',
      confirm: 'Delete everything',
    },
  },
  ko: {
    title: '계정',
    offline: '패스키와 로그인한 휴대폰을 관리하려면 인터넷에 연결해 주세요.',
    unnamedPhone: '이름 없는 휴대폰',
    remove: '연결 해제',
    methods: '로그인 방법',
    leaving: '계정 관리',
    email: {
      label: '이메일',
      add: '이메일 추가',
      addBody: '패스키를 잃어버려도 로그인할 수 있어요',
      change: '이메일 변경',
      changeBody: '새 주소로 인증 코드를 보내 드려요. 변경하면 이전 주소로는 로그인할 수 없어요.',
      saved: '이메일 주소를 저장했어요.',
    },
    passkey: {
      label: '패스키',
      add: '패스키 추가',
      addBody: '얼굴, 지문 또는 화면 잠금으로 로그인해요',
      added: '패스키를 추가했어요.',
      remove: '{{phone}}에서 만든 패스키 연결 해제',
      removeTitle: '패스키 연결을 해제할까요?',
      removeBody: '이 패스키로는 더 이상 로그인할 수 없어요. 비밀번호 관리자에서도 지워 주세요.',
    },
    phones: {
      title: '로그인한 휴대폰',
      current: '이 휴대폰',
      lastSeen: '마지막 사용 {{date}}',
      remove: '{{phone}} 연결 해제',
      removeTitle: '{{phone}} 연결을 해제할까요?',
      removeBody:
        '동기화가 바로 멈추고, 그 휴대폰이 다음에 접속할 때 로그아웃돼요. 기록은 지워지지 않아요.',
    },
    signOut: {
      label: '로그아웃',
      title: '로그아웃할까요?',
      body: '알림이 멈춰요. 기록은 다시 로그인할 때까지 이 휴대폰에 암호화된 채로 남아 있어요.',
      unsent_other:
        '아직 백업되지 않은 변경 사항이 {{count, number}}개 있어요. 이 휴대폰에서 다시 로그인해야 동기화돼요.',
      passkeyOnly: '등록한 이메일이 없어서, 다시 로그인하려면 패스키가 꼭 필요해요.',
    },
    delete: {
      label: '계정 삭제',
      title: '계정을 삭제할까요?',
      body: '모든 기록과 메모, 인사이트가 서버와 이 휴대폰에서 지워져요. 다른 휴대폰에서는 다음에 접속할 때 지워져요. 삭제하면 되돌릴 수 없어요.',
      subscription:
        '구독은 자동으로 해지되지 않아요. App Store나 Google Play에서 따로 해지해 주세요.',
      exportFirst: '기록 먼저 내보내기',
      confirm: '모두 삭제',
    },
  },
});
