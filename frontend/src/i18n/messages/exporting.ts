import { defineMessages } from '../defineMessages';

export const exporting = defineMessages({
  en: {
    format: 'Format',
    about: {
      json: 'A full copy to keep: check-ins, steps and sleep, your situations and places.',
      csv: 'A table of your check-ins, for Excel, Numbers or Google Sheets.',
    },
    unencrypted:
      'The file holds your notes and exact locations, and is not encrypted. Keep it somewhere private.',
    lockedNotes_one: '{{count}} note is still locked on this phone and will be left out.',
    lockedNotes_other:
      '{{count, number}} notes are still locked on this phone and will be left out.',
    lockedPlaces_one: '{{count}} locked location will be left out.',
    lockedPlaces_other: '{{count, number}} locked locations will be left out.',
    export: 'Export {{type}}',
    exported: 'Your check-ins were exported',
    failed:
      'The file couldn’t be made. Your check-ins are safe. Free up some storage and try again.',
    emptyTitle: 'Nothing to export yet',
    emptyBody: 'Once you have checked in, you can take everything with you as a file.',
  },
  ko: {
    format: '파일 형식',
    about: {
      json: '보관용 전체 사본이에요. 기록, 걸음 수와 수면, 나만의 상황과 장소가 담겨요.',
      csv: '엑셀, Numbers, 구글 시트에서 열 수 있게 기록을 표로 담아요.',
    },
    unencrypted: '파일에는 메모와 정확한 위치가 암호화 없이 담겨요. 안전한 곳에 보관해 주세요.',
    lockedNotes_other: '메모 {{count, number}}개는 이 휴대폰에서 아직 잠겨 있어 담기지 않아요.',
    lockedPlaces_other: '잠긴 위치 {{count, number}}개는 담기지 않아요.',
    export: '{{type}} 내보내기',
    exported: '기록을 내보냈어요',
    failed: '파일을 만들지 못했어요. 기록은 안전해요. 저장 공간을 확인하고 다시 시도해 주세요.',
    emptyTitle: '아직 내보낼 기록이 없어요',
    emptyBody: '기분을 기록하고 나면 언제든 파일로 내보낼 수 있어요.',
  },
});
