import { defineMessages } from '../defineMessages';

export const mood = defineMessages({
  en: {
    axis: {
      pleasure: { name: 'Pleasure', low: 'Unpleasant', high: 'Pleasant' },
      arousal: { name: 'Arousal', low: 'Still', high: 'Energised' },
      dominance: { name: 'Dominance', low: 'Swept along', high: 'In control' },
    },
    pleasure: { lowest: 'Very unpleasant', low: 'Unpleasant', neutral: 'So-so', high: 'Pleasant', highest: 'Very pleasant' },
    feeling: {
      exuberant: 'Exuberant', dependent: 'Dependent', relaxed: 'Relaxed', docile: 'Docile', hostile: 'Hostile', anxious: 'Anxious', disdainful: 'Disdainful', bored: 'Bored',
      excited: 'Excited', happy: 'Happy', hopeful: 'Hopeful', proud: 'Proud',
      grateful: 'Grateful', loved: 'Loved', moved: 'Moved', curious: 'Curious',
      atEase: 'At ease', secure: 'Secure', relieved: 'Relieved', satisfied: 'Satisfied',
      calm: 'Calm', comforted: 'Comforted', cosy: 'Cosy', drowsy: 'Drowsy',
      angry: 'Angry', irritated: 'Irritated', frustrated: 'Frustrated', wronged: 'Wronged',
      tense: 'Tense', worried: 'Worried', overwhelmed: 'Overwhelmed', upset: 'Upset',
      unimpressed: 'Unimpressed', disapproving: 'Disapproving', cantBeBothered: 'Can’t be bothered', fedUp: 'Fed up',
      sad: 'Sad', lonely: 'Lonely', tired: 'Tired', listless: 'Listless',
    },
    situation: { work: 'Work', commute: 'Commute', meeting: 'Meeting', exercise: 'Exercise', social: 'Social', home: 'Home', cafe: 'Cafe', other: 'Other' },
    lockedSituation: 'Locked name',
    place: { home: 'Home', work: 'Work', school: 'School', cafe: 'Cafe', gym: 'Gym', outdoors: 'Outdoors', transit: 'In transit', other: 'Other place' },
    dayPart: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening', night: 'Night' },
  },
  ko: {
    axis: {
      pleasure: { name: '기분', low: '안 좋아요', high: '좋아요' },
      arousal: { name: '에너지', low: '낮아요', high: '높아요' },
      dominance: { name: '주도권', low: '상황에 이끌려요', high: '내가 이끌어요' },
    },
    pleasure: { lowest: '많이 안 좋아요', low: '안 좋아요', neutral: '보통', high: '좋아요', highest: '아주 좋아요' },
    feeling: {
      exuberant: '활기참', dependent: '설렘', relaxed: '여유로움', docile: '포근함', hostile: '화남', anxious: '불안함', disdainful: '시큰둥함', bored: '가라앉음',
      excited: '신나요', happy: '행복해요', hopeful: '기대돼요', proud: '뿌듯해요',
      grateful: '고마워요', loved: '사랑받는 느낌이에요', moved: '감동했어요', curious: '궁금해요',
      atEase: '편안해요', secure: '안심돼요', relieved: '홀가분해요', satisfied: '만족스러워요',
      calm: '차분해요', comforted: '위로가 돼요', cosy: '아늑해요', drowsy: '나른해요',
      angry: '화나요', irritated: '짜증 나요', frustrated: '답답해요', wronged: '억울해요',
      tense: '긴장돼요', worried: '걱정돼요', overwhelmed: '버거워요', upset: '속상해요',
      unimpressed: '시큰둥해요', disapproving: '못마땅해요', cantBeBothered: '귀찮아요', fedUp: '질렸어요',
      sad: '슬퍼요', lonely: '외로워요', tired: '지쳤어요', listless: '무기력해요',
    },
    situation: { work: '업무', commute: '출퇴근', meeting: '회의', exercise: '운동', social: '모임', home: '집', cafe: '카페', other: '기타' },
    lockedSituation: '잠긴 이름',
    place: { home: '집', work: '직장', school: '학교', cafe: '카페', gym: '헬스장', outdoors: '야외', transit: '이동 중', other: '기타 장소' },
    dayPart: { morning: '아침', afternoon: '오후', evening: '저녁', night: '밤' },
  },
});
