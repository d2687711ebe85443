import * as api from '@pado/core/api/ai';
import { AI_CALLS_PER_DAY } from '@pado/core/model/profile';
import { route } from '../../http/route';
import { metered } from './ai.service';
import * as tasks from './tasks';

const { premium } = AI_CALLS_PER_DAY;
/** However often someone checks in, these calls are left for the insight, triggers and reports. */
const KEPT_BACK = 4;

export const aiRoutes = [
  route(api.wordInsight, metered(tasks.wordInsight, AI_CALLS_PER_DAY)),
  route(api.wordTriggers, metered(tasks.wordTriggers, { premium })),
  route(api.writeReport, metered(tasks.writeReport, { premium })),
  route(api.chooseActions, metered(tasks.chooseActions, { premium: premium - KEPT_BACK })),
];
