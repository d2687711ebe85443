import { defineMessages } from '../defineMessages';

export const lock = defineMessages({
  en: {
    name: 'App lock',
    about: 'Open Pado with your face, fingerprint or passcode.',
    when: 'Lock after leaving the app',
    atOnce: 'At once',
    needsPasscode: 'Set a passcode in your phone’s settings first. The app lock uses it.',
    changePrompt: 'Change the app lock',
    unlockPrompt: 'Unlock Pado',
    lockedTitle: 'Pado is locked',
    lockedBody: 'Use your face, fingerprint or passcode.',
    unlock: 'Unlock',
  },
  ko: {
    name: '앱 잠금',
    about: '얼굴, 지문 또는 휴대폰 암호로 파도를 열어요.',
    when: '앱을 나간 뒤 잠기는 시간',
    atOnce: '바로',
    needsPasscode: '앱 잠금은 휴대폰 암호를 써요. 휴대폰 설정에서 암호를 먼저 만들어 주세요.',
    changePrompt: '앱 잠금 변경',
    unlockPrompt: '파도 잠금 해제',
    lockedTitle: '파도가 잠겨 있어요',
    lockedBody: '얼굴, 지문 또는 휴대폰 암호로 열어 주세요.',
    unlock: '잠금 해제',
  },
});
