import { Router } from 'express';
import { z } from 'zod';
import { configSchema } from '../../backend/src/config';
import { type AiGateway, createAiGateway } from '../../backend/src/services/ai/gateway';
import { AI_MODES, type AiMode } from '../../test/fakes/openAi/modes';
import { type OpenAiStandIn, startOpenAiStandIn } from '../../test/fakes/openAi/server';

export interface AiStatus {
  /** OpenAI's model, or null while the stand-in answers. */
  realModel: string | null;
  mode: AiMode;
  received: OpenAiStandIn['received'];
}

const modeSchema = z.object({ mode: z.enum(AI_MODES) });
const aiConfigSchema = z.object(configSchema.shape).pick({
  OPENAI_API_KEY: true,
  OPENAI_MODEL: true,
  OPENAI_REASONING_EFFORT: true,
});

/** The server's AI gateway: to OpenAI when the environment has a key, otherwise to the stand-in. */
export async function startAi(
  environment: NodeJS.ProcessEnv,
): Promise<{ gateway: AiGateway; standIn: OpenAiStandIn; controls: Router }> {
  const standIn = await startOpenAiStandIn();
  const isReal = Boolean(environment.OPENAI_API_KEY);
  const config = aiConfigSchema.parse(isReal ? environment : { OPENAI_API_KEY: 'stand-in' });
  const gateway = createAiGateway(config, isReal ? {} : { baseURL: standIn.url });

  const realModel = isReal ? config.OPENAI_MODEL : null;
  const status = (): AiStatus => ({ realModel, mode: standIn.mode, received: standIn.received });
  const controls = Router()
    .get('/ai', (_request, response) => {
      response.json(status());
    })
    .post('/ai', (request, response) => {
      standIn.mode = modeSchema.parse(request.body).mode;
      response.json(status());
    });
  return { gateway, standIn, controls };
}
