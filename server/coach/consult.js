// The two calls to a model: it chooses from the catalogue, and then answers from the facts of what it chose.
import { z } from 'zod';
import { coachQuery } from '#src/core/coach/catalogue.js';
import { SUBJECTS_BESIDE_METRICS } from '#src/core/coach/suggestions.js';
import { METRIC_NAMES } from '#src/core/metrics.js';
import { ModelError } from '../model/ModelError.js';
import { CHOOSING, answeringIn, catalogueFor, documentFor } from './prompt.js';

// For both calls together. It is less than the app waits, so that the built-in answer can still reach it.
const LONGEST_WAIT_MS = 60_000;
const MOST_TOKENS = 700;
const MOST_CHOICES = 4;
const MOST_HABITS = 40;

const care = z.enum(['none', 'clinician', 'urgent']);
const answerSchema = z.object({
  care,
  answer: z.string().max(1500),
  metricsCited: z.array(z.string().max(40)).max(20),
});

// llama.cpp's grammar knows no \d.
const date = z.string().regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/);

function choiceSchema(subjects, numbers) {
  const entries = [
    z.object({ about: z.literal('figures'), subject: z.enum(subjects), from: date, to: date }),
    z.object({ about: z.enum(['lowered', 'learned', 'patterns']) }),
    ...(numbers.length > 0 ? [z.object({ about: z.literal('experiment'), number: z.enum(numbers) })] : []),
  ];
  return z.object({ care, choices: z.array(z.union(entries)).max(MOST_CHOICES) });
}

async function choose(chat, request, { outcomes, habits }) {
  const listed = habits.slice(0, MOST_HABITS).map((habit, index) => ({ ...habit, number: String(index + 1) }));
  const subjects = [...SUBJECTS_BESIDE_METRICS, ...METRIC_NAMES, ...outcomes.map(({ key }) => key)];
  const reply = await chat({
    system: CHOOSING,
    user: catalogueFor(request, { outcomes, habits: listed }),
    schema: choiceSchema(
      subjects,
      listed.map(({ number }) => number),
    ),
  });
  if (reply.care !== 'none') return { care: reply.care };
  const chosen = reply.choices.map((choice) => ({ ...choice, id: listed[choice.number - 1]?.id }));
  const { data: queries } = z.array(coachQuery).safeParse(chosen);
  if (!queries) throw new ModelError('bad_reply');
  return { queries: [...new Map(queries.map((query) => [JSON.stringify(query), query])).values()] };
}

async function answer(chat, request, given) {
  const reply = await chat({
    system: answeringIn(request.language),
    user: documentFor(request, given),
    schema: answerSchema,
  });
  if (reply.care !== 'none') return { care: reply.care };
  if (!reply.answer.trim()) throw new ModelError('bad_reply');
  return { text: reply.answer.trim(), metricsCited: reply.metricsCited };
}

const STEPS = { choose, answer };

/** The `consult` of core/coach/answer.js, for one question. A failed call is logged and gives null. */
export function consultWith(model, log, cancelled) {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  const chat = (call) =>
    model.chat({ ...call, maxTokens: MOST_TOKENS, signal: cancelled, waitMs: deadline - Date.now() });
  return async (step, request, given) => {
    try {
      return await STEPS[step](chat, request, given);
    } catch (error) {
      if (!(error instanceof ModelError)) throw error;
      if (!cancelled.aborted)
        log.warn({ step, code: error.code, status: error.status }, 'the coach model gave no answer');
      return null;
    }
  };
}
