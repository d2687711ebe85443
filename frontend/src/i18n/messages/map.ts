import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  en: {
    row: {
      label: 'Location',
      purpose: 'Puts each check-in on your mood map. Only you can see where.',
      denied: 'Your phone doesn’t allow Pado to use location.',
    },
    prompt: {
      on: {
        title: 'No places yet',
        body: 'Your next check-in will appear here as a pin, in the colour of how you felt.',
      },
      off: {
        title: 'See where you feel best',
        body: 'Each check-in becomes a pin in the colour of your mood. Location is read only when you check in, and only you can see it.',
        notice: 'Location is off, so new check-ins won’t appear on the map.',
        action: 'Turn on location',
      },
      denied: {
        title: 'Allow location to see your map',
        body: 'Allow it in your phone’s settings, and each check-in becomes a pin in the colour of your mood.',
        notice: 'Pado doesn’t have location permission, so new check-ins won’t appear on the map.',
      },
    },
    lockedTitle: 'Your map is locked',
    locked_one: 'The location of {{count}} check-in is locked on this phone.',
    locked_other: 'The locations of {{count, number}} check-ins are locked on this phone.',
    reach: { label: 'Check-ins on the map', latest: 'Latest {{limit, number}}', all: 'All time' },
    described_one: 'Map of {{checkIns}} at {{count}} place. The list below has the same places.',
    described_other:
      'Map of {{checkIns}} at {{count, number}} places. The list below has the same places.',
    unreadable: 'Part of the map couldn’t be loaded. Your check-ins are safe.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    recentre: 'Show all my places',
    metres: '{{length, number}} m',
    kilometres: '{{length, number}} km',
    compass: { n: 'north', ne: 'north-east', e: 'east', se: 'south-east', s: 'south', sw: 'south-west', w: 'west', nw: 'north-west' },
    pin: { andMore: '{{name}} and {{others, number}} more', places: '{{total, number}} places' },
    credit: '© OpenStreetMap · GeoNames',
    list: {
      title: 'From brightest to heaviest',
      occasional: 'Visited less often',
      more: 'Show more places',
    },
    place: {
      rough: 'Approximate area',
      roughNote:
        'Your phone gave only a rough position for these check-ins. Precise location lets Pado tell places apart.',
      fromHome: '{{distance}} {{direction}} of home',
      mean: 'Average Pleasure {{value}}',
      brighter: 'Brighter than your other places.',
      heavier: 'Heavier than your other places.',
      alike: 'Much like your other places.',
      tooFew: 'A few more check-ins here will say more.',
      category: 'Kind of place',
      suggested: 'Suggested from what you logged here',
      latest: 'Latest here',
      seeAll: 'See all {{total, number}}',
    },
  },
  ko: {
    row: {
      label: '위치',
      purpose: '기록한 곳을 기분 지도에 표시해요. 위치는 나만 볼 수 있어요.',
      denied: '휴대폰에서 파도의 위치 권한이 꺼져 있어요.',
    },
    prompt: {
      on: {
        title: '아직 기록한 장소가 없어요',
        body: '다음 기록부터 그때의 기분 색으로 지도에 표시돼요.',
      },
      off: {
        title: '어디에 있을 때 기분이 좋을까요?',
        body: '기록한 곳이 기분 색으로 지도에 표시돼요. 위치는 기록할 때만 확인하고, 나만 볼 수 있어요.',
        notice: '위치가 꺼져 있어 새 기록은 지도에 표시되지 않아요.',
        action: '위치 켜기',
      },
      denied: {
        title: '위치 권한이 필요해요',
        body: '휴대폰 설정에서 위치 권한을 허용하면 기록한 곳이 기분 색으로 지도에 표시돼요.',
        notice: '위치 권한이 없어 새 기록은 지도에 표시되지 않아요.',
      },
    },
    lockedTitle: '지도가 잠겨 있어요',
    locked_other: '기록 {{count, number}}개의 위치가 이 휴대폰에서 잠겨 있어요.',
    reach: { label: '지도에 표시할 기록', latest: '최근 {{limit, number}}개', all: '전체 기간' },
    described_other:
      '장소 {{count, number}}곳의 {{checkIns}}를 표시한 지도예요. 아래 목록에서도 같은 장소를 볼 수 있어요.',
    unreadable: '지도 일부를 불러오지 못했어요. 기록은 안전해요.',
    zoomIn: '확대',
    zoomOut: '축소',
    recentre: '내 장소 모두 보기',
    metres: '{{length, number}}m',
    kilometres: '{{length, number}}km',
    compass: { n: '북', ne: '북동', e: '동', se: '남동', s: '남', sw: '남서', w: '서', nw: '북서' },
    pin: { andMore: '{{name}} 외 {{others, number}}곳', places: '장소 {{total, number}}곳' },
    credit: '© OpenStreetMap · GeoNames',
    list: { title: '기분이 좋았던 곳부터', occasional: '가끔 들른 곳', more: '장소 더 보기' },
    place: {
      rough: '대략적인 위치',
      roughNote:
        '휴대폰이 대략적인 위치만 알려 준 기록이에요. 정확한 위치를 켜면 장소를 구분할 수 있어요.',
      fromHome: '집에서 {{direction}}쪽으로 {{distance}}',
      mean: '평균 기분 {{value}}',
      brighter: '다른 곳보다 기분이 좋은 편이에요.',
      heavier: '다른 곳보다 기분이 가라앉는 편이에요.',
      alike: '다른 곳과 비슷한 편이에요.',
      tooFew: '몇 번 더 기록하면 더 잘 알 수 있어요.',
      category: '장소 종류',
      suggested: '여기서 기록한 상황을 보고 골랐어요',
      latest: '이곳의 최근 기록',
      seeAll: '{{total, number}}개 모두 보기',
    },
  },
});
