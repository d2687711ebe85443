import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    step: 'Step {{step}} of {{steps}}',
    finish: 'Start using Pado',
    appearance: {
      title: 'Make it yours',
      body: 'Choose a language and a look. You can change both at any time.',
    },
    wave: {
      title: 'Every feeling becomes a wave',
      pleasure: 'Its colour is Pleasure: how pleasant you feel.',
      arousal: 'Its choppiness is Arousal: how much energy you have.',
      dominance: 'Its level is Dominance: how in control you feel.',
    },
    prompts: {
      title: 'When may we ask?',
      body: 'Pado asks at random moments inside the hours you choose, so it catches ordinary moods too.',
    },
    permissions: {
      title: 'See more, if you like',
      body: 'All three are optional. Skip any now and turn it on later in Settings.',
    },
  },
  ko: {
    step: '{{steps}}단계 중 {{step}}단계',
    finish: '파도 시작하기',
    appearance: {
      title: '나에게 맞춰 볼까요?',
      body: '언어와 화면 테마를 골라 주세요. 언제든 바꿀 수 있어요.',
    },
    wave: {
      title: '기분은 물결로 그려져요',
      pleasure: '색은 기분이 얼마나 좋은지 보여 줘요.',
      arousal: '출렁임은 에너지가 얼마나 높은지 보여 줘요.',
      dominance: '물 높이는 주도권을 얼마나 느끼는지 보여 줘요.',
    },
    prompts: {
      title: '언제 물어볼까요?',
      body: '정해 둔 시간대 안에서 무작위로 물어봐요. 그래야 평소의 기분도 담을 수 있거든요.',
    },
    permissions: {
      title: '더 깊이 살펴볼까요?',
      body: '세 가지 모두 선택 사항이에요. 지금 건너뛰고 나중에 설정에서 켜도 돼요.',
    },
  },
});
