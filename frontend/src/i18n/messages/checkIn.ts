import { defineMessages } from '../defineMessages';

export const checkIn = defineMessages({
  en: {
    title: 'How are you right now?',
    pad: { left: 'Unpleasant', right: 'Pleasant', top: 'Energised', bottom: 'Still' },
    feeling: {
      unset: 'Touch the pad',
      touchThePad: 'Wherever feels closest',
      chooseWord: 'or choose a word',
      orWords: 'or {{words}}',
      sheetTitle: 'Which word fits?',
      noWord: 'No word',
      allWords: 'Show all words',
      fineTune: 'Fine-tune',
      lower: 'Lower {{name}}',
      raise: 'Raise {{name}}',
    },
    situations: 'Situations',
    note: {
      label: 'Note',
      placeholder: 'Add a note',
      private: 'Encrypted',
      tooLong: 'Too long to save',
    },
    time: {
      change: 'Change the time',
      title: 'When was this?',
      date: 'Date',
      time: 'Time',
      now: 'Now',
      hoursAgo_one: 'An hour ago',
      hoursAgo_other: '{{count}} hours ago',
      notYet: 'That hasn’t happened yet. Choose an earlier time.',
    },
    saveFailed:
      'This couldn’t be saved, but it is all still here. Free up some storage and try again.',
    leave: {
      title: 'Leave without saving?',
      body: 'What you changed here will be lost.',
      discard: 'Discard',
      stay: 'Keep editing',
    },
    gone: {
      title: 'This check-in is gone',
      body: 'It has been deleted, here or on another phone, so it can no longer be changed.',
    },
  },
  ko: {
    title: '지금 기분이 어때요?',
    pad: { left: '안 좋아요', right: '좋아요', top: '에너지가 높아요', bottom: '에너지가 낮아요' },
    feeling: {
      unset: '어디쯤인가요?',
      touchThePad: '아래에서 가까운 곳을 눌러 보세요',
      chooseWord: '어울리는 말을 골라도 좋아요',
      orWords: '{{words}}',
      sheetTitle: '어떤 말이 어울리나요?',
      noWord: '선택 안 함',
      allWords: '모든 표현 보기',
      fineTune: '세밀하게 조절',
      lower: '{{name}} 낮추기',
      raise: '{{name}} 높이기',
    },
    situations: '상황',
    note: {
      label: '메모',
      placeholder: '메모 남기기',
      private: '암호화해서 보관해요',
      tooLong: '조금만 줄여 주세요',
    },
    time: {
      change: '시간 변경',
      title: '언제 느낀 기분인가요?',
      date: '날짜',
      time: '시간',
      now: '지금',
      hoursAgo_other: '{{count}}시간 전',
      notYet: '아직 오지 않은 시간이에요. 더 이른 시간을 골라 주세요.',
    },
    saveFailed:
      '저장하지 못했지만 입력한 내용은 그대로 있어요. 저장 공간을 확인하고 다시 시도해 주세요.',
    leave: {
      title: '저장하지 않고 나갈까요?',
      body: '방금 입력한 내용은 사라져요.',
      discard: '나가기',
      stay: '계속 작성',
    },
    gone: {
      title: '삭제된 기록이에요',
      body: '이 휴대폰이나 다른 휴대폰에서 삭제되어 더는 수정할 수 없어요.',
    },
  },
});
