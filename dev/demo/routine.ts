import type { Coordinates, PlaceCategory } from '@pado/core/model/place';
import type { Locale } from '@pado/core/model/settings';
import type { BuiltInSituation } from '@pado/core/model/situation';

export const PLACES = {
  home: { lat: 37.5563, lng: 126.9046 },
  work: { lat: 37.5703, lng: 126.9828 },
  cafe: { lat: 37.5772, lng: 126.9722 },
  gym: { lat: 37.5497, lng: 126.9142 },
  outdoors: { lat: 37.5646, lng: 126.8958 },
  transit: { lat: 37.5574, lng: 126.956 },
  other: { lat: 37.5622, lng: 126.9247 },
} satisfies Partial<Record<PlaceCategory, Coordinates>>;

/** Something the made-up person does, and how it moves Pleasure, Arousal and Dominance. */
export interface Activity {
  place: keyof typeof PLACES;
  situations: BuiltInSituation[];
  effect: [number, number, number];
  notes: Record<Locale, string>[];
}

const desk: Activity = {
  place: 'work',
  situations: ['work'],
  effect: [0, -0.15, 0.2],
  notes: [
    {
      en: 'Two quiet hours, and the draft is nearly there.',
      ko: '두 시간 집중했더니 초안이 거의 끝났다.',
    },
    { en: 'Answered messages all morning.', ko: '메신저 답장만 하다가 시간이 다 갔다.' },
  ],
};
const meeting: Activity = {
  place: 'work',
  situations: ['work', 'meeting'],
  effect: [-0.65, 0.45, -0.4],
  notes: [
    { en: 'The review ran forty minutes over.', ko: '회의가 또 40분이나 길어졌다.' },
    { en: 'The deadline moved again.', ko: '마감이 또 당겨졌다.' },
  ],
};
const cafeMeeting: Activity = { ...meeting, place: 'cafe', situations: ['meeting', 'cafe'] };
const coffee: Activity = {
  place: 'cafe',
  situations: ['cafe'],
  effect: [0, -0.2, 0.2],
  notes: [{ en: 'Window seat and a flat white.', ko: '창가 자리에서 라테 한 잔.' }],
};
const commute: Activity = {
  place: 'transit',
  situations: ['commute'],
  effect: [-0.3, -0.45, -0.3],
  notes: [{ en: 'Line 2 was packed.', ko: '2호선에 사람이 너무 많다.' }],
};
const gym: Activity = {
  place: 'gym',
  situations: ['exercise'],
  effect: [0.5, 0.55, 0.5],
  notes: [{ en: 'Nearly skipped it. Glad I went.', ko: '갈까 말까 했는데 가길 잘했다.' }],
};
const riverRun: Activity = {
  ...gym,
  place: 'outdoors',
  notes: [{ en: 'Five kilometres along the river.', ko: '한강 따라 5킬로 달렸다.' }],
};
const friends: Activity = {
  place: 'other',
  situations: ['social'],
  effect: [0.35, 0.35, -0.05],
  notes: [{ en: 'Dinner with Jiwoo. Laughed a lot.', ko: '지우랑 저녁. 오랜만에 많이 웃었다.' }],
};
const home: Activity = {
  place: 'home',
  situations: ['home'],
  effect: [0.1, -0.55, 0.1],
  notes: [
    { en: 'Cooked properly for once.', ko: '오랜만에 집밥을 해 먹었다.' },
    { en: 'Called Mum.', ko: '엄마랑 통화했다.' },
  ],
};

/** Whatever the hour, the story ends well. */
export const GOOD_NEWS = {
  pleasure: 0.75,
  arousal: 0.45,
  dominance: 0.3,
  label: 'happy',
  situations: friends.situations,
  placeName: friends.place,
  note: { en: 'Jiwoo got the job!', ko: '지우가 합격했다!' },
} as const;

/** What the person might be doing at that hour. A likelier activity is listed more often. */
export function activitiesAt(hour: number, isWeekend: boolean): Activity[] {
  if (isWeekend) return hour < 11 ? [home] : [home, home, home, riverRun, friends, friends, coffee];
  if (hour < 9.5) return [commute, commute, home];
  if (hour < 18) return [desk, desk, desk, desk, desk, meeting, meeting, cafeMeeting];
  return hour < 19 ? [commute, desk] : [home, home, home, gym, gym, friends];
}
