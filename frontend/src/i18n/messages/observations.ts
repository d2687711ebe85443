import { defineMessages } from '../defineMessages';

export const observations = defineMessages({
  en: {
    when: {
      situation: 'when you log “{{name}}”',
      place: 'at one of your places ({{name}})',
      weekday: 'on {{name}}s',
    },
    during: {
      morning: 'in the morning',
      afternoon: 'in the afternoon',
      evening: 'in the evening',
      night: 'at night',
    },
    on: {
      morning: 'on {{weekday}} morning',
      afternoon: 'on {{weekday}} afternoon',
      evening: 'on {{weekday}} evening',
      night: 'on {{weekday}} night',
    },
    more: { steps: 'with more steps', sleep: 'after more sleep' },
    strong: {
      higher:
        'You tend to feel brighter {{when}}. That held in {{times}} of {{checkIns}} check-ins.',
      lower: 'You tend to feel lower {{when}}. That held in {{times}} of {{checkIns}} check-ins.',
    },
    early: {
      higher:
        'Do you feel brighter {{when}}? {{times}} of {{checkIns}} check-ins suggest so, but it could be chance.',
      lower:
        'Do you feel lower {{when}}? {{times}} of {{checkIns}} check-ins suggest so, but it could be chance.',
    },
    helpfulAction:
      '“{{title}}” may suit you. Over {{times}} tries, your next check-in tended to be brighter than when you skipped it.',
    healthLink: {
      higher: 'Across {{days}} days, your mood tended to be brighter on days {{more}}.',
      lower: 'Across {{days}} days, your mood tended to be lower on days {{more}}.',
    },
    weekShift: {
      higher: 'The last 7 days were brighter than the 7 before: {{now}} against {{before}}.',
      lower:
        'The last 7 days were heavier than the 7 before: {{now}} against {{before}}. Go gently.',
    },
    yesterday: {
      higher:
        'Yesterday was brighter than your usual: {{now}} against {{before}}. What was different?',
      lower:
        'Yesterday was heavier than your usual: {{now}} against {{before}}. It’s fine to take today slowly.',
    },
    energyRhythm: 'Lately your energy has been highest {{liveliest}} and lowest {{stillest}}.',
    commonFeeling:
      '“{{feeling}}” came up most this past week, in {{times}} of {{checkIns}} check-ins.',
    brightestMoment: 'Your brightest check-in of the past week came {{on}}.',
    brightestMomentIn: 'Your brightest check-in of the past week came {{on}}, with “{{name}}”.',
    recentMoment: 'You logged “{{feeling}}” {{on}}. More check-ins will show what goes with it.',
    progress:
      'You made {{checkIns}} check-ins on {{days}} days this past month. Each one sharpens the picture.',
  },
  ko: {
    when: {
      situation: '‘{{name}}’ 상황에서',
      place: '자주 가는 곳({{name}})에서',
      weekday: '{{name}}에',
    },
    during: { morning: '아침에', afternoon: '오후에', evening: '저녁에', night: '밤에' },
    on: {
      morning: '{{weekday}} 아침에',
      afternoon: '{{weekday}} 오후에',
      evening: '{{weekday}} 저녁에',
      night: '{{weekday}} 밤에',
    },
    more: { steps: '많이 걸은', sleep: '오래 잔' },
    strong: {
      higher: '{{when}} 기분이 더 좋은 편이에요. 기록 {{checkIns}}개 중 {{times}}개가 그랬어요.',
      lower: '{{when}} 기분이 가라앉는 편이에요. 기록 {{checkIns}}개 중 {{times}}개가 그랬어요.',
    },
    early: {
      higher:
        '{{when}} 기분이 더 좋은 걸까요? 기록 {{checkIns}}개 중 {{times}}개가 그랬지만 우연일 수도 있어요.',
      lower:
        '{{when}} 기분이 가라앉는 걸까요? 기록 {{checkIns}}개 중 {{times}}개가 그랬지만 우연일 수도 있어요.',
    },
    helpfulAction:
      '{{title, 이/가}} 잘 맞는 것 같아요. {{times}}회 해 보니 건너뛴 때보다 다음 기록의 기분이 좋은 편이었어요.',
    healthLink: {
      higher: '{{days}}일을 살펴보니 {{more}} 날 기분이 더 좋은 편이었어요.',
      lower: '{{days}}일을 살펴보니 {{more}} 날 기분이 가라앉는 편이었어요.',
    },
    weekShift: {
      higher: '최근 7일({{now}})은 그 전 7일({{before}})보다 기분이 좋았어요.',
      lower: '최근 7일({{now}})은 그 전 7일({{before}})보다 가라앉았어요. 조금 쉬어 가 볼까요?',
    },
    yesterday: {
      higher: '어제({{now}})는 평소({{before}})보다 기분이 좋았어요. 무엇이 달랐을까요?',
      lower: '어제({{now}})는 평소({{before}})보다 가라앉았어요. 오늘은 천천히 가도 괜찮아요.',
    },
    energyRhythm: '요즘 에너지는 {{liveliest}} 가장 높고 {{stillest}} 가장 낮아요.',
    commonFeeling:
      '최근 일주일에는 ‘{{feeling}}’ 기록이 가장 많았어요. {{checkIns}}개 중 {{times}}개예요.',
    brightestMoment: '최근 일주일 중 {{on}} 기분이 가장 좋았어요.',
    brightestMomentIn: '최근 일주일 중 {{on}} 기분이 가장 좋았어요. ‘{{name}}’ 상황이었어요.',
    recentMoment: '{{on}} ‘{{feeling}}’ 기록을 남겼어요. 기록이 쌓이면 어떤 때 그런지 보일 거예요.',
    progress:
      '최근 한 달 동안 {{days}}일에 걸쳐 기록 {{checkIns}}개를 남겼어요. 기록이 쌓일수록 흐름이 또렷해져요.',
  },
});
