import type { ActionKey } from '@pado/core/actions/catalogue';

/** What each action's guide has the user do, so that the model's reason describes the real thing. */
export const ACTION_BRIEFS: Record<ActionKey, string> = {
  breathing: 'paced breathing with a longer out-breath',
  stretching: 'gentle stretches for the neck, shoulders and back',
  walk: 'an easy walk outdoors',
  meditation: 'a sitting meditation on the breath',
  music: 'listening closely to music of their own choice',
  savour: 'noticing and savouring what is good about this moment',
  pause: 'stopping briefly to name the feeling and what it needs',
  coolOff: 'stepping away and cooling the hands and face before responding',
  parkWorries: 'writing worries down, each with a next step, and leaving them for tomorrow',
  grounding: 'naming things around them with each of the 5 senses',
  muscleRelease: 'tensing and releasing each muscle group in turn',
  selfKindness: 'speaking to themselves as they would to a friend',
  reachOut: 'sending a short message to someone they feel easy with',
  tinyTask: 'finishing a very small task',
  daylight: 'a drink of water in daylight, at a window or outside',
  windDown: 'dimming lights and putting screens away before sleep',
  focusSprint: 'a short spell of undivided attention on something that matters',
  threeGoodThings: 'recalling 3 things that went well today',
  thankSomeone: 'sending someone a specific thank-you',
};
