import { defineMessages } from '../defineMessages';

export const errors = defineMessages({
  en: {
    readTitle: 'This couldn’t be loaded',
    crashTitle: 'Something went wrong',
    launchTitle: 'Pado couldn’t start',
    dataIsSafe: 'Your check-ins are safe. Please try again.',
    launchBody:
      'Your check-ins have not been touched. Check that the phone has free storage, then try again.',
    local: 'This couldn’t be saved. Check that the phone has free storage, then try again.',
    offline: 'You’re offline. Connect and try again.',
    server: 'Pado’s server can’t be reached right now. Please try again in a moment.',
    rateLimited: 'Too many tries. Please wait a few minutes.',
    refused: 'The server didn’t accept this. Updating Pado may help.',
  },
  ko: {
    readTitle: '불러오지 못했어요',
    crashTitle: '문제가 생겼어요',
    launchTitle: '파도를 열지 못했어요',
    dataIsSafe: '기록은 안전해요. 다시 시도해 주세요.',
    launchBody: '기록은 그대로 있어요. 휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
    local: '저장하지 못했어요. 휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
    offline: '인터넷에 연결한 뒤 다시 시도해 주세요.',
    server: '지금은 서버에 연결할 수 없어요. 잠시 후 다시 시도해 주세요.',
    rateLimited: '시도가 너무 많았어요. 몇 분 후 다시 시도해 주세요.',
    refused: '요청을 처리하지 못했어요. 앱을 업데이트하면 해결될 수 있어요.',
  },
});
