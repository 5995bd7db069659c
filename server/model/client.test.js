import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { MODEL_TRANSCRIPT, replies, startModelServer } from '#test/support/modelServer.js';
import { createModelClient } from './client.js';

const QUESTION = { system: 'Count.', user: 'How many?', schema: z.object({ count: z.number() }) };
const SPEECH = { wav: Buffer.from('RIFF'), language: 'pl' };

async function start(t, settings) {
  const model = await startModelServer({ chat: replies.json({ count: 3 }) });
  t.after(model.close);
  const env = { ...model.env, ...settings };
  return { model, env, client: createModelClient(env) };
}

test('there is no client without an address, and a bad setting is named', () => {
  assert.equal(createModelClient({}), null);
  assert.equal(createModelClient({ MODEL_URL: '', MODEL_NAME: 'any' }), null);
  assert.throws(() => createModelClient({ MODEL_URL: 'http://model.invalid' }), /Bad setting MODEL_NAME/);
  for (const MODEL_URL of ['model.invalid:8080', 'ftp://model.invalid', 'http://me:secret@model.invalid']) {
    assert.throws(() => createModelClient({ MODEL_URL, MODEL_NAME: 'any' }), /Bad setting MODEL_URL/);
  }
  assert.throws(() => createModelClient({ MODEL_TIMEOUT: 'soon' }), /Bad setting MODEL_TIMEOUT/);
});

test('a chat sends the nested schema, the key and the image as a data URI', async (t) => {
  const { model, client } = await start(t, { MODEL_KEY: 'secret' });
  const image = { type: 'image/jpeg', bytes: Buffer.from('abc') };
  assert.deepEqual(await client.chat({ ...QUESTION, image }), { count: 3 });
  const [{ headers, body }] = model.requests;
  assert.equal(headers.authorization, 'Bearer secret');
  assert.equal(body.response_format.type, 'json_schema');
  assert.deepEqual(body.response_format.json_schema.schema.properties, { count: { type: 'number' } });
  assert.deepEqual(body.messages[1].content, [
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,YWJj' } },
    { type: 'text', text: 'How many?' },
  ]);
});

test('thinking is turned off, and a reply that ran out of tokens is told from a broken one', async (t) => {
  const { model, client } = await start(t);
  model.reply(replies.cutOff());
  await assert.rejects(client.chat(QUESTION), { code: 'cut_off', isPassing: false });
  const [{ body }] = model.requests;
  assert.deepEqual([body.reasoning_effort, body.chat_template_kwargs], ['none', { enable_thinking: false }]);
});

test('the address works with and without /v1', async (t) => {
  const { model } = await start(t);
  for (const tail of ['', '/', '/v1', '/v1/']) {
    assert.deepEqual(await createModelClient({ ...model.env, MODEL_URL: model.url + tail }).chat(QUESTION), {
      count: 3,
    });
  }
});

test("a separate speech server gets the language and not the other server's key", async (t) => {
  const { model: speech } = await start(t);
  const { model, client } = await start(t, { MODEL_KEY: 'secret', SPEECH_URL: speech.url, SPEECH_NAME: 'ears' });
  assert.equal(await client.transcribe(SPEECH), MODEL_TRANSCRIPT);
  const [{ headers, body }] = speech.requests;
  assert.deepEqual([body.model, body.language, await body.file.text()], ['ears', 'pl', 'RIFF']);
  assert.equal(headers.authorization, undefined);
  assert.equal(model.requests.length, 0);
});

test('a loading model is tried again, and is busy if it stays so', async (t) => {
  const { model, client } = await start(t);
  model.reply(replies.loading());
  assert.equal(await client.transcribe(SPEECH), MODEL_TRANSCRIPT);
  model.reply(...Array(4).fill(replies.loading()));
  await assert.rejects(client.chat(QUESTION), { code: 'busy', isPassing: true });
  assert.equal(model.requests.length, 6);
});

test('refusals and redirects are final', async (t) => {
  const { model, client } = await start(t);
  const redirect = replies.raw('', 307, { location: `${model.url}/v1/chat/completions` });
  for (const reply of [replies.refusal(500, 'image input is not supported'), replies.refusal(401), redirect]) {
    model.reset();
    model.reply(reply);
    await assert.rejects(client.chat(QUESTION), { code: 'refused', isPassing: false });
    assert.equal(model.requests.length, 1);
  }
});

test('broken and oversized replies are refused', async (t) => {
  const { model, client } = await start(t);
  const broken = [
    replies.raw('<html>'),
    replies.raw('', 204),
    replies.raw('{"choices":[]}'),
    replies.text(null),
    replies.text('{"count":'),
    replies.json({ count: 'three' }),
    replies.json({ count: 3, padding: ' '.repeat(2 ** 20) }),
  ];
  for (const reply of broken) {
    model.reply(reply);
    await assert.rejects(client.chat(QUESTION), { code: 'bad_reply' });
  }
  model.reply(replies.hangUp());
  await assert.rejects(client.chat(QUESTION), { code: 'unreachable', isPassing: true });
});

test('a silent or stalling model runs into the time limit', async (t) => {
  const { model, client } = await start(t, { MODEL_TIMEOUT: '0.2' });
  for (const reply of [replies.silence(), replies.stall()]) {
    model.reply(reply);
    await assert.rejects(client.chat(QUESTION), { code: 'timeout' });
  }
});

test('clients share the limit of calls, and an abandoned call frees its place', async (t) => {
  const { model, env, client } = await start(t, { MODEL_CALLS: '1' });
  const caller = new AbortController();
  model.reply(replies.silence());
  const first = client.chat({ ...QUESTION, signal: caller.signal });
  await model.received(1);
  await assert.rejects(createModelClient(env).chat(QUESTION), { code: 'busy' });
  caller.abort();
  await assert.rejects(first, { name: 'ModelError' });
  assert.deepEqual(await client.chat(QUESTION), { count: 3 });
});
