import { defineMessages } from '../defineMessages';

export const actions = defineMessages({
  en: {
    breathing: {
      title: 'Breathing',
      reason: 'You’re keyed up. A longer out-breath can help your body slow down.',
    },
    stretching: {
      title: 'Stretching',
      reason: 'Your energy is low. A little movement can wake the body gently.',
    },
    walk: {
      title: 'Walk outdoors',
      reason: 'Fresh air and a change of scene may give this feeling some room.',
    },
    meditation: {
      title: 'Meditation',
      reason: 'Things feel out of your hands. Sitting still can give you somewhere to stand.',
    },
    music: {
      title: 'Music',
      reason: 'Things feel out of your hands. What you hear next is yours to choose.',
    },
    savour: {
      title: 'Savour the moment',
      reason: 'Nothing needs fixing. Noticing what is going well can make it last.',
    },
    pause: {
      title: 'A short pause',
      reason: 'Something feels a little off. A brief stop may show you what you need.',
    },
    coolOff: {
      title: 'Cool off',
      reason: 'There’s heat in this feeling. A little distance lets you choose your response.',
    },
    parkWorries: {
      title: 'Park your worries',
      reason: 'Thoughts get loud late in the day. Paper can hold them until tomorrow.',
    },
    grounding: {
      title: 'Five senses',
      reason: 'When your mind races ahead, your senses can bring you back to the room.',
    },
    muscleRelease: {
      title: 'Muscle release',
      reason: 'Tension settles in the body. Tightening and letting go can ease it.',
    },
    selfKindness: {
      title: 'A kind word',
      reason: 'This is a hard moment. You deserve the words you would give a friend.',
    },
    reachOut: {
      title: 'Reach out',
      reason: 'Low moods tend to turn inwards. Even a short message is company.',
    },
    tinyTask: {
      title: 'One tiny task',
      reason: 'Finishing something small can put you back at the wheel.',
    },
    daylight: {
      title: 'Daylight break',
      reason: 'Light and a drink of water are an easy lift when your energy dips.',
    },
    windDown: {
      title: 'Wind down',
      reason: 'It’s late. Softer light and a slower pace tell your body the day is over.',
    },
    focusSprint: {
      title: 'Focus sprint',
      reason: 'You have energy to spend. It could go to something you care about.',
    },
    threeGoodThings: {
      title: 'Three good things',
      reason: 'The good parts of a day slip away first. This keeps a few of them.',
    },
    thankSomeone: {
      title: 'Thank someone',
      reason: 'A good mood often grows when it is passed on.',
    },
  },
  ko: {
    breathing: {
      title: '호흡',
      reason: '몸이 긴장해 있어요. 숨을 길게 내쉬며 속도를 늦춰 볼까요?',
    },
    stretching: { title: '스트레칭', reason: '에너지가 낮아요. 가볍게 움직이며 몸을 깨워 볼까요?' },
    walk: {
      title: '바깥 산책',
      reason: '바깥 공기를 쐬면 마음에 여유가 생길지도 몰라요. 잠깐 걸어 볼까요?',
    },
    meditation: {
      title: '명상',
      reason: '상황에 이끌리는 느낌이네요. 가만히 앉아 중심을 찾아볼까요?',
    },
    music: {
      title: '음악 감상',
      reason: '뜻대로 되지 않는 순간이네요. 듣고 싶은 노래만큼은 직접 골라 볼까요?',
    },
    savour: { title: '순간 음미하기', reason: '지금 이대로 괜찮아요. 좋은 점을 잠시 느껴 볼까요?' },
    pause: {
      title: '잠깐 멈춤',
      reason: '마음이 조금 불편하네요. 잠깐 멈추고 무엇이 필요한지 살펴볼까요?',
    },
    coolOff: {
      title: '열 식히기',
      reason: '감정이 달아올랐네요. 반응하기 전에 잠시 거리를 둬 볼까요?',
    },
    parkWorries: {
      title: '걱정 내려놓기',
      reason: '늦은 시간엔 생각이 많아지기 쉬워요. 내일까지 종이에 맡겨 볼까요?',
    },
    grounding: {
      title: '오감 깨우기',
      reason: '생각이 자꾸 앞서가나요? 감각을 따라 지금 여기로 돌아와 볼까요?',
    },
    muscleRelease: {
      title: '근육 이완',
      reason: '긴장은 몸에 쌓여요. 힘을 줬다 풀면서 덜어 내 볼까요?',
    },
    selfKindness: {
      title: '나에게 다정한 말',
      reason: '힘든 순간이에요. 친구에게 해 줄 말을 나에게도 건네 볼까요?',
    },
    reachOut: {
      title: '안부 전하기',
      reason: '가라앉을 땐 혼자 있게 되기 쉬워요. 짧게라도 연락해 볼까요?',
    },
    tinyTask: {
      title: '작은 일 하나',
      reason: '작은 일을 끝내면 주도권이 돌아오기도 해요. 하나만 해 볼까요?',
    },
    daylight: {
      title: '햇볕 쬐기',
      reason: '기운이 조금 처졌네요. 물 한 잔 들고 햇볕을 쬐어 볼까요?',
    },
    windDown: {
      title: '하루 마무리',
      reason: '밤이 깊었어요. 조명을 낮추고 천천히 하루를 마무리해 볼까요?',
    },
    focusSprint: { title: '짧은 몰입', reason: '기운이 넉넉하네요. 마음에 두었던 일에 써 볼까요?' },
    threeGoodThings: {
      title: '좋았던 일 세 가지',
      reason: '좋은 기억은 금방 흐려져요. 오늘 좋았던 일을 떠올려 볼까요?',
    },
    thankSomeone: {
      title: '고마움 전하기',
      reason: '좋은 기분은 나누면 커지기도 해요. 고마운 사람에게 전해 볼까요?',
    },
  },
});
