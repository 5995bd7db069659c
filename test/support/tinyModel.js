// Writes a Llama model of one small layer and random weights. It knows nothing, but llama.cpp loads and runs it.
import { writeFile } from 'node:fs/promises';
import { GGMLQuantizationType, GGUFValueType, serializeGgufMetadata } from '@huggingface/gguf';
import fc from 'fast-check';

const WIDTH = 32;
const ALIGNMENT = 32;
const [UNKNOWN, CONTROL, BYTE, NORMAL] = [2, 3, 6, 1];
const hex = (byte) => byte.toString(16).toUpperCase().padStart(2, '0');
const TOKENS = [
  ['<unk>', UNKNOWN],
  ['<s>', CONTROL],
  ['</s>', CONTROL],
  ...Array.from({ length: 256 }, (_, byte) => [`<0x${hex(byte)}>`, BYTE]),
  ['▁', NORMAL],
];

// As in models that can think, the template opens a thought unless it is told not to.
const TEMPLATE = `{% for message in messages %}<s>{{ message.role }}: {{ message.content }}</s>{% endfor %}\
{% if add_generation_prompt %}<s>assistant:{% if enable_thinking is not defined or enable_thinking %}<think>{% endif %}{% endif %}`;

const { BOOL, STRING, UINT32, UINT64, INT32, FLOAT32, ARRAY } = GGUFValueType;
const SHAPES = {
  token_embd: [WIDTH, TOKENS.length],
  output: [WIDTH, TOKENS.length],
  ...Object.fromEntries(['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) => [name, [WIDTH]])),
  ...Object.fromEntries(
    ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) => [
      `blk.0.${name}`,
      [WIDTH, WIDTH],
    ]),
  ),
};
const METADATA = {
  version: { type: UINT32, value: 3 },
  tensor_count: { type: UINT64, value: BigInt(Object.keys(SHAPES).length) },
  'general.architecture': { type: STRING, value: 'llama' },
  'llama.context_length': { type: UINT32, value: 16_384 },
  'llama.embedding_length': { type: UINT32, value: WIDTH },
  'llama.feed_forward_length': { type: UINT32, value: WIDTH },
  'llama.block_count': { type: UINT32, value: 1 },
  'llama.attention.head_count': { type: UINT32, value: 1 },
  'llama.attention.layer_norm_rms_epsilon': { type: FLOAT32, value: 1e-5 },
  'tokenizer.ggml.model': { type: STRING, value: 'llama' },
  'tokenizer.ggml.tokens': { type: ARRAY, subType: STRING, value: TOKENS.map(([text]) => text) },
  'tokenizer.ggml.token_type': { type: ARRAY, subType: INT32, value: TOKENS.map(([, type]) => type) },
  'tokenizer.ggml.add_space_prefix': { type: BOOL, value: false },
  'tokenizer.chat_template': { type: STRING, value: TEMPLATE },
};

const bytesOf = (Kind, numbers) => Buffer.from(Kind.from(numbers).buffer);
const uint32 = (number) => bytesOf(Uint32Array, [number]);
const uint64 = (number) => bytesOf(BigUint64Array, [BigInt(number)]);

function weightsOf(name, shape, seed) {
  const numRuns = shape.reduce((product, size) => product * size);
  const weights = fc.sample(fc.noBias(fc.integer({ min: -100, max: 100 })), { seed, numRuns }).map((n) => n / 10_000);
  if (name.endsWith('norm')) weights.fill(1);
  // Pure chance would seldom close a string. Every token shares its first coordinate, which favours these.
  if (name === 'token_embd') TOKENS.forEach((_, token) => (weights[token * WIDTH] = 1));
  if (name === 'output') for (const sign of '"]}') weights[(3 + sign.charCodeAt(0)) * WIDTH] = 1;
  if (name === 'output') for (const sign of 'no') weights[(3 + sign.charCodeAt(0)) * WIDTH] = 0.5;
  return bytesOf(Float32Array, weights);
}

/** The library writes the metadata. It has no call for the list of tensors, which the format puts next. */
export async function writeTinyModel(path) {
  const head = [serializeGgufMetadata(METADATA, { alignment: 1 })];
  const data = [];
  let offset = 0;
  for (const [name, shape] of Object.entries(SHAPES)) {
    const label = Buffer.from(`${name}.weight`);
    head.push(uint64(label.length), label, uint32(shape.length), ...shape.map(uint64));
    head.push(uint32(GGMLQuantizationType.F32), uint64(offset));
    data.push(weightsOf(name, shape, data.length));
    offset += data.at(-1).length;
  }
  const header = Buffer.concat(head);
  await writeFile(path, [Buffer.concat([header], Math.ceil(header.length / ALIGNMENT) * ALIGNMENT), ...data]);
}
