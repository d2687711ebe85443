import { defineMessages } from '../defineMessages';

export const triggers = defineMessages({
  en: {
    section: {
      lifts: 'What lifts you',
      weighs: 'What weighs on you',
      early: 'Worth watching',
      overlaps: 'Part of another pattern',
    },
    showMore: 'Show {{more}} more',
    grade: { strong: 'Strong pattern', early: 'Early signal', overlaps: 'Overlaps' },
    meaning: {
      strong:
        'It holds after allowing for good and bad days, slow changes in your mood, your other patterns and how many things Pado checked.',
      early:
        'It stands out in your check-ins, but chance, a hard week or something that comes with it could explain that. Many early signals fade.',
      overlaps:
        'It stands out, but one of your strong patterns accounts for much of the difference.',
    },
    scale: { low: 'Lower', middle: 'Your usual', high: 'Higher' },
    range: 'likely {{low}} to {{high}}',
    counts_one: '{{n, number}} check-ins on {{count}} day',
    counts_other: '{{n, number}} check-ins on {{count}} days',
    basis: 'From {{n, number}} check-ins in the last {{days}} days.',
    caution: 'A pattern shows what goes together, not what causes what.',
    method: {
      title: 'How Pado decides',
      body: 'On this phone, Pado compares how pleasant you felt with and without each situation, place, time of day and weekday. The dot is its best estimate, and the bar is the likely range.',
    },
    noneStrong: 'No strong pattern yet. Take these as questions, not answers.',
    nothing: {
      stale: {
        title: 'Time for a few fresh check-ins',
        body: 'Triggers come from the last {{days}} days, so that they describe your life as it is now.',
      },
      young: {
        title: 'Nothing stands out yet',
        body: 'Most patterns take about four weeks to show. Adding a situation to each check-in helps.',
      },
      settled: {
        title: 'No one thing stands out',
        body: 'So far your mood follows no situation, place or time closely. Pado will keep looking.',
      },
      progress: '{{done}} of {{needed}} days logged',
    },
    detail: {
      showOnMap: 'Show on the map',
      comparison: 'With and without',
      with: 'These check-ins',
      without: 'All the others',
      average: 'Average {{value}}',
      spread: '{{low}} unpleasant, {{middle}} so-so, {{high}} pleasant',
      gap: 'The averages differ by {{gap}}. Pado’s estimate, {{effect}}, allows for chance.',
      adjustedGap:
        'The averages differ by {{gap}}. Pado’s estimate, {{effect}}, allows for chance and for what else was going on.',
      certainty: 'How sure is this?',
      overlaps: 'What it overlaps with',
      noOverlaps: 'Nothing else regularly comes with it.',
      relation: {
        with: 'In {{shared}} of these {{n}} check-ins',
        without: 'Absent from {{shared}} of these {{n}} check-ins',
      },
      role: { explains: 'Stronger pattern', inseparable: 'Hard to separate' },
      entries: 'The check-ins behind it',
      allEntries: 'See all {{n, number}}',
      goneTitle: 'This no longer stands out',
      goneBody: 'Patterns shift as your check-ins change.',
      goneAction: 'See current triggers',
    },
  },
  ko: {
    section: {
      lifts: '힘이 되는 것',
      weighs: '마음이 무거워지는 것',
      early: '지켜볼 만한 것',
      overlaps: '다른 요인과 겹치는 것',
    },
    showMore: '{{more}}개 더 보기',
    grade: { strong: '뚜렷한 패턴', early: '초기 신호', overlaps: '겹치는 요인' },
    meaning: {
      strong:
        '그날그날의 기복과 서서히 바뀌는 기분, 다른 패턴, 살펴본 요인의 수까지 감안해도 차이가 남아요.',
      early:
        '기록에서는 눈에 띄지만 우연이거나, 힘든 한 주나 함께 나타난 다른 요인 때문일 수 있어요. 초기 신호는 사라지는 경우도 많아요.',
      overlaps: '눈에 띄기는 하지만, 차이의 상당 부분은 다른 뚜렷한 패턴으로 설명돼요.',
    },
    scale: { low: '낮음', middle: '평소', high: '높음' },
    range: '예상 범위 {{low}} ~ {{high}}',
    counts_other: '{{count}}일에 걸친 기록 {{n, number}}개',
    basis: '최근 {{days}}일의 기록 {{n, number}}개를 살펴봤어요.',
    caution: '패턴은 함께 나타나는 경향일 뿐, 원인을 뜻하지는 않아요.',
    method: {
      title: '요인을 찾는 방법',
      body: '상황, 장소, 시간대, 요일마다 그때의 기분과 다른 때의 기분을 이 휴대폰에서 비교해요. 점은 추정값이고, 막대는 예상 범위예요.',
    },
    noneStrong: '아직 뚜렷한 패턴은 없어요. 아래 내용은 가볍게 참고만 해 주세요.',
    nothing: {
      stale: {
        title: '요즘 기분을 기록해 볼까요?',
        body: '요즘 생활을 반영하려고 최근 {{days}}일의 기록에서 요인을 찾아요.',
      },
      young: {
        title: '아직 눈에 띄는 요인이 없어요',
        body: '패턴은 보통 4주쯤 지나야 보여요. 기록할 때 상황도 함께 고르면 도움이 돼요.',
      },
      settled: {
        title: '두드러지는 요인이 없어요',
        body: '지금까지는 상황, 장소, 시간대, 요일에 따른 큰 차이가 보이지 않아요. 이것도 의미 있는 발견이에요. 앞으로도 계속 살펴볼게요.',
      },
      progress: '{{needed}}일 중 {{done}}일 기록했어요',
    },
    detail: {
      showOnMap: '지도에서 보기',
      comparison: '다른 때와 비교',
      with: '이때의 기록',
      without: '나머지 기록',
      average: '평균 {{value}}',
      spread: '안 좋음 {{low}}개, 보통 {{middle}}개, 좋음 {{high}}개',
      gap: '단순 평균의 차이는 {{gap}}, 우연을 감안한 추정값은 {{effect}} 정도예요.',
      adjustedGap:
        '단순 평균의 차이는 {{gap}}, 우연과 다른 요인을 감안한 추정값은 {{effect}} 정도예요.',
      certainty: '얼마나 확실한가요?',
      overlaps: '함께 나타나는 요인',
      noOverlaps: '자주 함께 나타나는 요인은 없어요.',
      relation: {
        with: '기록 {{n}}개 중 {{shared}}개에서 겹쳐요',
        without: '기록 {{n}}개 중 {{shared}}개에는 없어요',
      },
      role: { explains: '더 뚜렷한 패턴', inseparable: '구분하기 어려움' },
      entries: '바탕이 된 기록',
      allEntries: '{{n, number}}개 모두 보기',
      goneTitle: '이제는 눈에 띄지 않아요',
      goneBody: '기록이 바뀌면 패턴도 달라져요.',
      goneAction: '현재 요인 보기',
    },
  },
});
