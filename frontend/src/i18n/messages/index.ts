export { common } from './common';
export { errors } from './errors';
export { home } from './home';
export { insights } from './insights';
export { map } from './map';
export { mood } from './mood';
export { onboarding } from './onboarding';
export { settings } from './settings';
