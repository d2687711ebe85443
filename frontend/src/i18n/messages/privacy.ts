import { defineMessages } from '../defineMessages';

/** Every sentence describes code. Change it together with what is stored or sent. */
export const privacy = defineMessages({
  en: {
    summary: {
      title: 'In short',
      body: 'Your check-ins are stored encrypted and are never sold. Nothing goes to an AI until you agree. Pado contains no analytics, tracking or advertising software.',
    },
    phone: {
      title: 'On this phone',
      body: 'Everything you record is kept in an encrypted database that is left out of the phone’s own backups. Its key, your sign-in and your recovery code are in the phone’s keystore, as is your e-mail address after you sign out.\nNotifications are planned on the phone and hold no mood data. The map is built into the app, so no map service learns where you are.',
    },
    sealed: {
      title: 'Backed up so that only you can read it',
      body: 'Notes, coordinates, kinds of place, the names of your own situations, and the wording of insights and suggested actions are encrypted before they leave the phone.\nThe key is your recovery code. We never receive it, so we can neither read this part of the backup nor recover it for you.',
    },
    server: {
      title: 'Backed up under our key',
      body: 'Mood figures, feelings, situations, each check-in’s time and time zone, whether it followed a prompt or was imported, daily steps and sleep, the actions you were offered and what you did with them, the dates of insights and which notes they drew on, notification windows and settings are sent securely and stored encrypted with a key that our server holds. That is why signing in alone brings your charts back.',
    },
    account: {
      title: 'Your account',
      body: 'We store your e-mail address (encrypted), when you joined, the public half of each passkey with when and on which model of phone it was made, and each signed-in phone’s model and when it was first and last used. We also store what kind each backed-up item is, when it last changed and on which phone, the backup’s size, and how many AI requests you made each day.\nTo limit abuse, scrambled forms of your IP and e-mail addresses are kept for about a day at most. Our request logs hold no addresses and no content.',
    },
    ai: {
      title: 'Sent to the AI, only if you agree',
      body: 'Our server sends OpenAI, in the United States, your language, mood figures and counts, feelings, situations, weekdays and times of day, kinds of place, how you responded to suggested actions, and whether mood moves with steps or sleep. It never adds your e-mail address, account ID, coordinates or the names of your own situations.\nNotes are sent only if you turn on a second switch: up to 8 with a request. Our server can read each request and reply as it passes through, and keeps no copy. We ask OpenAI not to store requests, though it may keep them for a time to detect abuse. Settings shows exactly what a request holds, and turns either switch off.',
    },
    sensors: {
      title: 'Health and location',
      body: 'Both are off until you turn them on. Pado reads steps and sleep and writes nothing to your health store. It reads your location when you check in, never in the background. Neither is used for ads.',
    },
    purchases: {
      title: 'Purchases and support',
      body: 'The store takes your payment and is given your random account ID. We keep the subscription’s ID, store, plan, state and end date, and never see your card.\nA support message is stored encrypted and mailed to our support address with your reply address, account ID, app version and phone model. It passes through our mail provider, as do sign-in codes and the notice to your old address when you change it.',
    },
    control: {
      title: 'Taking it with you, and deleting it',
      body: 'You can export your check-ins from Settings. An exported file is not encrypted.\nDeleting a check-in removes its content from the server at the next sync; a marker stays so that your other phones delete it too. Deleting your account removes its data from the server and this phone at once, and from your other phones when they next connect. A signed-out phone sends your account ID to check for this whenever Pado opens. To answer your phones, we keep a scrambled form of that ID and of each sign-in, linked to nobody.\nServer backups keep an encrypted copy until they expire. Mail already sent to support stays until you ask us to delete it.\nFor any question about your data, use Contact support in Settings.',
    },
  },
  ko: {
    summary: {
      title: '요약',
      body: '기분 기록은 암호화해 저장하고 판매하지 않아요. 동의하기 전에는 AI에 아무것도 보내지 않아요. 앱에는 이용 분석, 추적, 광고 소프트웨어가 들어 있지 않아요.',
    },
    phone: {
      title: '이 휴대폰에 저장하는 정보',
      body: '모든 기록은 암호화된 데이터베이스에 저장하고, 휴대폰 자체 백업에는 넣지 않아요. 데이터베이스 키, 로그인 정보, 복구 코드는 휴대폰의 보안 저장소에 있어요. 로그아웃한 뒤에는 이메일 주소도 여기에 남아요.\n알림은 휴대폰에서 예약하고 기분 정보를 담지 않아요. 지도는 앱에 들어 있어서 지도 서비스에 위치가 전달되지 않아요.',
    },
    sealed: {
      title: '나만 읽을 수 있게 백업하는 정보',
      body: '메모, 좌표, 장소 종류, 나만의 상황 이름, 인사이트와 추천 활동의 문장은 휴대폰에서 암호화한 뒤에 보내요.\n이 정보를 여는 키는 복구 코드예요. 복구 코드는 서버로 보내지 않기 때문에 파도도 이 백업을 읽거나 대신 복구할 수 없어요.',
    },
    server: {
      title: '서버의 키로 백업하는 정보',
      body: '기분 수치, 감정, 상황, 기록 시각과 표준 시간대, 기록 경로(직접·알림·가져오기), 하루 걸음 수와 수면 시간, 추천 활동과 완료 여부, 인사이트의 날짜와 어느 메모를 참고했는지, 알림 시간대, 설정은 안전하게 전송한 뒤 서버가 가진 키로 암호화해 저장해요. 그래서 로그인만 해도 차트를 다시 볼 수 있어요.',
    },
    account: {
      title: '계정 정보',
      body: '이메일 주소(암호화), 가입 시각, 패스키의 공개 키와 만든 시각·기종, 로그인한 휴대폰의 기종과 처음·마지막 사용 시각을 저장해요. 백업한 항목의 종류, 언제 어느 휴대폰에서 바뀌었는지, 백업 용량, 날짜별 AI 사용 횟수도 저장해요.\n악용을 막기 위해 IP 주소와 이메일 주소를 알아볼 수 없는 형태로 바꿔 길어야 하루 정도 보관해요. 요청 로그에는 주소나 내용이 남지 않아요.',
    },
    ai: {
      title: '동의했을 때만 AI에 보내는 정보',
      body: '파도 서버는 미국의 OpenAI에 사용 언어, 기분 수치와 횟수, 감정, 상황, 요일과 시간대, 장소 종류, 추천 활동에 대한 반응, 기분과 걸음 수·수면의 관련 여부를 보내요. 이메일 주소, 계정 ID, 좌표, 나만의 상황 이름은 넣지 않아요.\n메모는 따로 동의했을 때만 요청 한 번에 8개까지 보내요. 요청과 답변은 읽을 수 있는 상태로 파도 서버를 거치지만 서버에 남지 않아요. OpenAI에는 저장하지 않도록 요청하지만, 악용 감지를 위해 일정 기간 보관될 수 있어요. 설정에서 보내는 내용을 그대로 확인하고 언제든 끌 수 있어요.',
    },
    sensors: {
      title: '건강 데이터와 위치',
      body: '둘 다 직접 켜기 전에는 꺼져 있어요. 걸음 수와 수면은 읽기만 하고 건강 앱에 아무것도 쓰지 않아요. 위치는 기분을 기록할 때 확인하고 백그라운드에서는 확인하지 않아요. 어느 것도 광고에 쓰지 않아요.',
    },
    purchases: {
      title: '결제와 문의',
      body: '결제는 스토어가 처리하고, 스토어에는 무작위로 만든 계정 ID가 전달돼요. 파도는 구독 ID, 스토어, 요금제, 상태, 만료일만 보관하고 카드 정보는 받지 않아요.\n문의는 암호화해 저장하고 답장 주소, 계정 ID, 앱 버전, 휴대폰 기종과 함께 고객 지원 메일로 보내요. 문의 메일과 인증 코드, 주소를 바꿀 때 이전 주소로 보내는 안내는 메일 발송 업체를 거쳐요.',
    },
    control: {
      title: '내보내기와 삭제',
      body: '설정에서 기록을 내보낼 수 있어요. 내보낸 파일은 암호화되어 있지 않아요.\n기록을 삭제하면 다음 동기화 때 서버에서 내용이 지워지고, 다른 휴대폰에서도 지워지도록 삭제 표시만 남아요. 계정을 삭제하면 서버와 이 휴대폰의 데이터는 바로, 다른 휴대폰의 데이터는 다음에 접속할 때 지워져요. 로그아웃한 휴대폰은 앱을 열 때 계정 ID로 삭제 여부를 확인해요. 삭제를 알리기 위해, 누구의 것인지 알 수 없게 바꾼 계정 ID와 로그인 정보만 남겨요.\n서버 백업에는 보관 기간이 끝날 때까지 암호화된 사본이 남아요. 이미 보낸 문의 메일은 삭제를 요청할 때까지 남아요.\n개인정보에 관해 궁금한 점은 설정의 문의하기로 보내 주세요.',
    },
  },
});
