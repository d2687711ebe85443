import { defineMessages } from '../defineMessages';

export const situations = defineMessages({
  en: {
    title: 'Your situations',
    add: 'Add a situation',
    confirmAdd: 'Add',
    edit: 'Edit situation',
    rename: 'Rename',
    hide: 'Hide from Check-in',
    show: 'Show in Check-in',
    hidden: 'Hidden',
    name: 'Name',
    example: 'Walking the dog',
    nameMissing: 'Give it a name.',
    nameTooLong: 'Use {{limit}} characters or fewer.',
    nameTaken: 'Another situation has this name.',
    emptyTitle: 'Name what matters to you',
    emptyBody: 'A person, a class, a habit: add it, and Pado looks for its patterns too.',
    footnote:
      'Names are encrypted like notes, and never sent to the AI. Hiding one keeps it on past check-ins.',
  },
  ko: {
    title: '나만의 상황',
    add: '상황 추가',
    confirmAdd: '추가',
    edit: '상황 수정',
    rename: '이름 변경',
    hide: '기록 화면에서 숨기기',
    show: '기록 화면에 표시',
    hidden: '숨김',
    name: '이름',
    example: '강아지 산책',
    nameMissing: '이름을 입력해 주세요.',
    nameTooLong: '{{limit}}자까지 쓸 수 있어요.',
    nameTaken: '같은 이름의 상황이 이미 있어요.',
    emptyTitle: '나에게 중요한 상황을 더해 볼까요?',
    emptyBody: '사람, 수업, 습관 무엇이든 좋아요. 추가해 두면 그 상황의 패턴도 함께 살펴봐요.',
    footnote:
      '이름은 메모처럼 암호화하고 AI에는 보내지 않아요. 숨겨도 지난 기록에는 그대로 남아요.',
  },
});
