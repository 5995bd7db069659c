// The coach's calls against a real llama.cpp server. Its model is random, so this shows the protocol and the schemas, and
// nothing about quality. It runs where LLAMA_SERVER names the program, or llama-server is on the PATH.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { z } from 'zod';
import { walkExperiment } from '#test/support/history.js';
import { startTestServer } from '#test/support/server.js';
import { writeTinyModel } from '#test/support/tinyModel.js';
import { createModelClient } from '../model/client.js';

const program = process.env.LLAMA_SERVER ?? 'llama-server';
const skip = !process.env.LLAMA_SERVER && spawnSync(program, ['--version']).error && 'llama.cpp is not installed';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function startLlama(t) {
  const folder = await mkdtemp(join(tmpdir(), 'llama-'));
  t.after(() => rm(folder, { recursive: true }));
  const [model, port] = [join(folder, 'tiny.gguf'), await freePort()];
  await writeTinyModel(model);
  const flags = `--host 127.0.0.1 --port ${port} --offline --threads 1 --parallel 1 --seed 1`.split(' ');
  const llama = spawn(program, ['--model', model, ...flags], { stdio: 'ignore' });
  t.after(() => llama.kill('SIGKILL'));
  await once(llama, 'spawn');
  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    assert.equal(llama.exitCode ?? llama.signalCode, null, 'llama.cpp stopped');
    await wait(100, null, { signal: t.signal });
  }
  return { MODEL_URL: url, MODEL_NAME: 'tiny' };
}

test('llama.cpp', { skip, timeout: 60_000 }, async (t) => {
  const env = await startLlama(t);
  const client = createModelClient(env);
  const call = { system: 'Agree.', user: 'Well?', schema: z.object({ agrees: z.boolean() }) };

  await t.test('takes both of the coach’s calls, and its replies fit their schemas', async () => {
    const server = await startTestServer({ env: { ...env, LOG_LEVEL: 'warn' } });
    t.after(server.close);
    const sent = t.mock.method(globalThis, 'fetch');
    const user = await server.signUp();
    await user.putMany(walkExperiment('2026-02-01'));
    for (const [id, question] of Object.entries({ choose: 'Am I on track?', answer: 'Steps last month' })) {
      assert.equal((await user.call('POST', '/coach/messages', { id, question, today: '2026-03-11' })).status, 200);
    }
    const bodies = sent.mock.calls
      .filter(({ arguments: [url] }) => String(url).startsWith(env.MODEL_URL))
      .map(({ arguments: [, { body }] }) => JSON.parse(body));
    sent.mock.restore();
    const fieldsOf = ({ response_format: format }) => format.json_schema.schema.required.join();
    assert.deepEqual(bodies.map(fieldsOf), ['care,choices', 'care,answer,metricsCited']);
    assert.doesNotMatch(server.logs.join(), /gave no answer/);

    const promptOf = async (body) => {
      const reply = await fetch(`${env.MODEL_URL}/apply-template`, { method: 'POST', body: JSON.stringify(body) });
      return (await reply.json()).prompt;
    };
    assert.doesNotMatch(await promptOf(bodies[0]), /<think>/);
    assert.match(
      await promptOf({ messages: bodies[0].messages, chat_template_kwargs: { enable_thinking: true } }),
      /<think>/,
    );
  });

  await t.test('says when a reply was cut off', async () => {
    assert.equal(typeof (await client.chat(call)).agrees, 'boolean');
    await assert.rejects(client.chat({ ...call, maxTokens: 3 }), { code: 'cut_off' });
  });

  await t.test('refuses a recording for a model that cannot hear', async () => {
    assert.equal(client.canHear, false);
    await assert.rejects(client.transcribe({ wav: Buffer.from('RIFF'), language: 'en' }), {
      code: 'refused',
      status: 501,
    });
  });
});
