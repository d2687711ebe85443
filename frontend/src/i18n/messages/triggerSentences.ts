import { defineMessages } from '../defineMessages';

/** `when` is the trigger's own phrase and `other` that of the factor it overlaps with. */
export const triggerSentences = defineMessages({
  en: {
    lifts: {
      strong: {
        a: 'Things tend to feel brighter {{when}}.',
        b: 'Time and again, your check-ins are more pleasant {{when}}.',
        c: 'Your mood often lifts {{when}}. It doesn’t look like luck.',
      },
      early: {
        a: 'Could things be brighter {{when}}? More check-ins will tell.',
        b: 'Do you feel better {{when}}? It looks that way, but it could still be chance.',
        c: 'Is there a lift {{when}}? It’s not clear enough to say yet.',
      },
      inseparable:
        'Do you feel better {{when}}? Most of these were also logged {{other}}, so it’s hard to say which matters.',
      with: 'Bright here too, but {{shared}} of these {{n}} were logged {{other}}.',
      always: 'Bright here too, but all {{n}} of these were logged {{other}}.',
      without: 'Brighter here, but that may just be the contrast with how you feel {{other}}.',
    },
    weighs: {
      strong: {
        a: 'You tend to feel less pleasant {{when}} than at other times.',
        b: 'Your check-ins run heavier {{when}}, even allowing for good and bad days.',
        c: 'Your mood tends to dip {{when}}, more than chance would suggest.',
      },
      early: {
        a: 'Could things be heavier {{when}}? More check-ins will tell.',
        b: 'Do you feel lower {{when}}? It looks that way, but it could still be chance.',
        c: 'Is there a dip {{when}}? It’s not clear enough to say yet.',
      },
      inseparable:
        'Do you feel lower {{when}}? Most of these were also logged {{other}}, so it’s hard to say which matters.',
      with: 'Low here too, but {{shared}} of these {{n}} were logged {{other}}.',
      always: 'Low here too, but all {{n}} of these were logged {{other}}.',
      without: 'Lower here, but that may just be the contrast with how you feel {{other}}.',
    },
  },
  ko: {
    lifts: {
      strong: {
        a: '{{when}}는 다른 때보다 기분이 좋은 편이에요.',
        b: '{{when}} 기분이 더 좋았던 날이 꾸준히 있었어요.',
        c: '{{when}} 기분이 나아지는 날이 많아요.',
      },
      early: {
        a: '{{when}} 기분이 더 좋은 걸까요? 기록이 더 쌓이면 알 수 있어요.',
        b: '{{when}} 마음이 가벼워지나요? 그래 보이지만 아직은 우연일 수 있어요.',
        c: '{{when}} 기분이 나아지는 걸까요? 아직 뚜렷하지는 않아요.',
      },
      inseparable:
        '{{when}} 기분이 더 좋은 걸까요? 대부분 {{other}} 남긴 기록이기도 해서 어느 쪽인지 가리기 어려워요.',
      with: '기분이 좋긴 했지만, {{n}}개 중 {{shared}}개는 {{other}} 남긴 기록이에요.',
      always: '기분이 좋긴 했지만, {{n}}개 모두 {{other}} 남긴 기록이에요.',
      without: '기분이 좋긴 했지만, {{other}} 느낀 기분과 대비되어 그렇게 보일 수 있어요.',
    },
    weighs: {
      strong: {
        a: '{{when}}는 다른 때보다 기분이 가라앉는 편이에요.',
        b: '그날그날의 기복을 감안해도 {{when}} 마음이 더 무거웠어요.',
        c: '{{when}} 기분이 처지곤 해요. 우연으로 보기는 어려워요.',
      },
      early: {
        a: '{{when}} 기분이 가라앉는 걸까요? 기록이 더 쌓이면 알 수 있어요.',
        b: '{{when}} 마음이 무거워지나요? 그래 보이지만 아직은 우연일 수 있어요.',
        c: '{{when}} 기분이 처지는 걸까요? 아직 뚜렷하지는 않아요.',
      },
      inseparable:
        '{{when}} 기분이 가라앉는 걸까요? 대부분 {{other}} 남긴 기록이기도 해서 어느 쪽인지 가리기 어려워요.',
      with: '기분이 가라앉긴 했지만, {{n}}개 중 {{shared}}개는 {{other}} 남긴 기록이에요.',
      always: '기분이 가라앉긴 했지만, {{n}}개 모두 {{other}} 남긴 기록이에요.',
      without: '기분이 가라앉긴 했지만, {{other}} 느낀 기분과 대비되어 그렇게 보일 수 있어요.',
    },
  },
});
