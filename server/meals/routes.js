import { z } from 'zod';
import { LANGUAGES } from '#src/core/languages.js';
import { ANALYSIS_MS, MEDIA_LENGTH } from '#src/core/meals.js';
import { mealItem } from '#src/core/records/schemas.js';
import { apiError } from '../http/errors.js';
import { givenUp } from '../http/givenUp.js';
import { limitRate } from '../http/rateLimit.js';
import { ModelError } from '../model/ModelError.js';
import { createModelClient } from '../model/client.js';
import { ANALYSES } from './analyse.js';
import { hasFfmpeg } from './media.js';

const ANALYSES_AT_ONCE = 16;
const ROOM_FOR_OTHER_FIELDS = 1000;

const offered = {
  schema: {
    summary: 'Whether this server analyses photos and recordings',
    response: { 200: z.object({ photo: z.boolean(), voice: z.boolean() }) },
  },
};

const analysis = {
  bodyLimit: MEDIA_LENGTH + ROOM_FOR_OTHER_FIELDS,
  config: { rateLimit: limitRate(60, 60) },
  schema: {
    summary: "Estimate a meal's items from a photo or recording, of which nothing is kept",
    body: z.object({
      inputType: z.enum(Object.keys(ANALYSES)),
      media: z.string().describe('The file, as base64'),
      language: z.enum(Object.keys(LANGUAGES)).default('en'),
    }),
    response: { 200: z.object({ items: z.array(mealItem), transcript: z.string().optional() }) },
  },
};

const busy = () => apiError(503, 'model_busy', 'The model is busy or cannot be reached. Try again shortly.');

export default async function mealRoutes(app) {
  const { env } = app;
  const model = createModelClient(env);
  const available = { photo: Boolean(model), voice: Boolean(model?.canHear) && (await hasFfmpeg(env)) };
  if (model?.canHear && !available.voice) app.log.warn('ffmpeg is not on the PATH, so voice meals are off');
  const usersWaiting = new Set();

  app.get('/meals/analysis', offered, () => available);

  app.post('/meals/analyse', analysis, async (request, reply) => {
    const { session, log } = request;
    const { inputType, media, language } = request.body;
    if (!available[inputType]) throw apiError(409, 'no_analysis', `This server has no ${inputType} analysis.`);
    if (usersWaiting.has(session.userId) || usersWaiting.size >= ANALYSES_AT_ONCE) throw busy();
    usersWaiting.add(session.userId);
    try {
      const context = { model, env, language, signal: givenUp(reply, ANALYSIS_MS) };
      return await request.outOfTurn(() => ANALYSES[inputType](Buffer.from(media, 'base64'), context));
    } catch (error) {
      if (!(error instanceof ModelError)) throw error;
      log.warn({ code: error.code, modelStatus: error.status }, 'meal analysis failed');
      throw error.isPassing ? busy() : apiError(502, 'analysis_failed', 'The model gave no usable answer.');
    } finally {
      usersWaiting.delete(session.userId);
    }
  });
}
