import { defineMessages } from '../defineMessages';

export const health = defineMessages({
  en: {
    title: 'Health',
    store: { ios: 'Apple Health', android: 'Health Connect' },
    purpose: 'Reads steps and sleep from {{store}}, to compare with your mood.',
    denied: 'Not allowed yet. You can share steps and sleep with Pado in {{store}}.',
    nothingFound: 'No steps or sleep found yet. Check that {{store}} shares them with Pado.',
    unavailable: 'Steps and sleep need {{store}}, which this phone doesn’t have.',
    open: 'Open {{store}}',
    stepsToday_one: '{{count}} step today',
    stepsToday_other: '{{count, number}} steps today',
    steps: '{{steps, number}}',
    slept: 'Slept {{duration}}',
  },
  ko: {
    title: '건강 데이터',
    store: { ios: '건강 앱', android: '헬스 커넥트' },
    purpose: '{{store}}에서 걸음 수와 수면 시간을 읽어 기분과 비교해요.',
    denied: '아직 허용되지 않았어요. {{store}}에서 걸음 수와 수면을 파도와 공유할 수 있어요.',
    nothingFound:
      '아직 걸음 수와 수면 기록이 없어요. {{store}}에서 파도와 공유 중인지 확인해 주세요.',
    unavailable: '이 휴대폰에는 {{store, 이/가}} 없어서 걸음 수와 수면을 읽을 수 없어요.',
    open: '{{store}} 열기',
    stepsToday_other: '오늘 {{count, number}}걸음',
    steps: '{{steps, number}}걸음',
    slept: '수면 {{duration}}',
  },
});
