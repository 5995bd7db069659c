// The OpenAI-compatible protocol, as llama.cpp and Ollama speak it.
import { z } from 'zod';
import { readSettings } from '../settings.js';
import { ModelError } from './ModelError.js';
import { post } from './post.js';
import { MODEL_SETTINGS } from './settings.js';

const choice = z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string().nullish() }) });
const completion = z.object({ choices: z.array(choice).min(1) });
const transcription = z.object({ text: z.string() });

// Thinking counts against the reply's tokens and can use them all. Ollama reads the first field, llama.cpp the second.
const NO_THINKING = { reasoning_effort: 'none', chat_template_kwargs: { enable_thinking: false } };

// All clients of one server share its limit of calls.
const callsByEnv = new WeakMap();

function parse(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ModelError('bad_reply');
  }
}

function userContent(text, image) {
  if (!image) return text;
  const url = `data:${image.type};base64,${image.bytes.toString('base64')}`;
  return [
    { type: 'image_url', image_url: { url } },
    { type: 'text', text },
  ];
}

/** Null when no MODEL_URL is set. Calls reject with a ModelError, and stop early on their optional `signal`. */
export function createModelClient(env) {
  const settings = readSettings(env, MODEL_SETTINGS);
  const { MODEL_URL, MODEL_NAME, MODEL_KEY, SPEECH_URL, SPEECH_NAME, SPEECH_KEY } = settings;
  if (!MODEL_URL) return null;
  if (!callsByEnv.has(env)) callsByEnv.set(env, { running: 0 });
  const calls = callsByEnv.get(env);

  async function call(url, { waitMs = Infinity, ...request }) {
    if (calls.running >= settings.MODEL_CALLS) throw new ModelError('busy');
    calls.running++;
    try {
      return await post(url, { ...request, timeoutMs: Math.min(waitMs, settings.MODEL_TIMEOUT * 1000) });
    } finally {
      calls.running--;
    }
  }

  return {
    // Most models cannot hear, and the protocol has no call that tells, so the operator names one that can.
    canHear: Boolean(SPEECH_URL || SPEECH_NAME),

    /** Asks for JSON that fits the zod `schema` and resolves to it, parsed. `image` is `{ type, bytes }`. */
    async chat({ system, user, image, schema, maxTokens = 2048, signal, waitMs }) {
      // Servers turn the schema into a grammar but do not show it to the model, so the prompt has it too.
      const { $schema, ...shape } = z.toJSONSchema(schema, { io: 'input' });
      const body = JSON.stringify({
        model: MODEL_NAME,
        stream: false,
        temperature: 0.2,
        max_tokens: maxTokens,
        ...NO_THINKING,
        messages: [
          { role: 'system', content: `${system}\nReply with JSON of this schema: ${JSON.stringify(shape)}` },
          { role: 'user', content: userContent(user, image) },
        ],
        response_format: { type: 'json_schema', json_schema: { name: 'reply', schema: shape } },
      });
      const headers = { 'content-type': 'application/json' };
      const reply = await call(`${MODEL_URL}/chat/completions`, { key: MODEL_KEY, headers, body, signal, waitMs });
      const [{ finish_reason: ending, message }] = parse(completion, reply).choices;
      if (ending === 'length') throw new ModelError('cut_off');
      return parse(schema, message.content);
    },

    /** The words in `wav`, which is 16 kHz mono. `language` is a code such as 'de'. */
    async transcribe({ wav, language, signal }) {
      const body = new FormData();
      body.set('model', SPEECH_NAME ?? MODEL_NAME);
      body.set('language', language);
      body.set('response_format', 'json');
      body.set('file', new Blob([wav], { type: 'audio/wav' }), 'speech.wav');
      const [url, key] = SPEECH_URL ? [SPEECH_URL, SPEECH_KEY] : [MODEL_URL, MODEL_KEY];
      return parse(transcription, await call(`${url}/audio/transcriptions`, { key, body, signal })).text.trim();
    },
  };
}
