import { z } from 'zod';
import { ModelError } from '../model/ModelError.js';
import { documentFor, instructionsFor } from './prompt.js';

// Less than the app waits, so that the built-in answer can still reach it.
const LONGEST_WAIT_MS = 60_000;
const MOST_TOKENS = 700;

const schema = z.object({
  care: z.enum(['none', 'clinician', 'urgent']),
  answer: z.string().max(1500),
  metricsCited: z.array(z.string().max(40)).max(20),
});

/** The `consult` of core/coach/answer.js for a model client. A failed call is logged and gives null. */
export const consultWith = (model, log) => async (request, facts) => {
  try {
    const { care, answer, metricsCited } = await model.chat({
      system: instructionsFor(request.language),
      user: documentFor(request, facts),
      schema,
      maxTokens: MOST_TOKENS,
      signal: AbortSignal.timeout(LONGEST_WAIT_MS),
    });
    if (care !== 'none') return { care };
    if (!answer.trim()) throw new ModelError('bad_reply');
    return { text: answer.trim(), metricsCited };
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    log.warn({ code: error.code, status: error.status }, 'the coach model gave no answer');
    return null;
  }
};
