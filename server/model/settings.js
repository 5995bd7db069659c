import { z } from 'zod';

const SCHEME = 'Expected an address that starts with http:// or https://';

// People write the address with and without its /v1.
const address = z
  .url({ protocol: /^https?$/, error: SCHEME })
  .refine((text) => !/[@?#]/.test(text), 'Expected an address without a password or a query')
  .transform((text) => `${text.replace(/(\/v1)?\/*$/, '')}/v1`)
  .optional();
const key = z
  .string()
  .regex(/^[!-~]+$/, 'Expected printable characters without spaces')
  .optional();

export const MODEL_SETTINGS = z
  .object({
    MODEL_URL: address.describe('address of an OpenAI-compatible model server, such as llama.cpp or Ollama (none)'),
    MODEL_NAME: z.string().optional().describe('name of the model there; needed with MODEL_URL'),
    MODEL_KEY: key.describe('its API key (none)'),
    MODEL_TIMEOUT: z.coerce.number().positive().max(240).default(90).describe('seconds that one call may take (90)'),
    MODEL_CALLS: z.coerce.number().int().min(1).max(256).default(4).describe('most model calls at once (4)'),
    SPEECH_URL: address.describe('address of the server that transcribes voice meals (MODEL_URL)'),
    SPEECH_NAME: z
      .string()
      .optional()
      .describe('name of the model that transcribes; voice meals need this or SPEECH_URL'),
    SPEECH_KEY: key.describe('API key for SPEECH_URL (none)'),
  })
  .refine(({ MODEL_URL, MODEL_NAME }) => !MODEL_URL || MODEL_NAME, {
    path: ['MODEL_NAME'],
    error: 'Expected the name of the model at MODEL_URL',
  });
