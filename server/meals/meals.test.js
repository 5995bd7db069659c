import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { MEDIA_LENGTH } from '#src/core/meals.js';
import { WITHOUT_FFMPEG, png } from '#test/support/media.js';
import { MODEL_MEAL, MODEL_TRANSCRIPT, replies, startModelServer } from '#test/support/modelServer.js';
import { refusalOf } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';

const [TMPDIR, made] = ['server-', 'made-'].map((name) => mkdtempSync(join(tmpdir(), name)));
const model = await startModelServer();
const server = await startTestServer({ env: { ...model.env, TMPDIR, LOG_LEVEL: 'debug' } });
beforeEach(model.reset);
after(async () => {
  await Promise.all([server.close(), model.close()]);
  for (const folder of [TMPDIR, made]) rmSync(folder, { recursive: true });
});

const analyse = (user, inputType, bytes, language) =>
  user.call('POST', '/meals/analyse', { inputType, media: bytes.toString('base64'), language });

function tone(name, seconds) {
  execFileSync('ffmpeg', [
    '-loglevel',
    'error',
    '-f',
    'lavfi',
    '-i',
    `sine=d=${seconds}`,
    '-ac',
    '2',
    join(made, name),
  ]);
  return readFileSync(join(made, name));
}

test('a photo reaches the model with no identity, and its numbers come back within range', async () => {
  const user = await server.signUp();
  const [soup] = MODEL_MEAL.items;
  model.reply(replies.json({ items: [{ ...soup, kcal: 90_000, fatG: -3 }] }));
  assert.deepEqual((await analyse(user, 'photo', png(), 'de')).body, { items: [{ ...soup, kcal: 5000, fatG: 0 }] });
  const sent = JSON.stringify(model.requests);
  assert.ok(sent.includes(`data:image/png;base64,${png().toString('base64')}`) && sent.includes('Deutsch'));
  for (const secret of [user.id, user.email, user.token]) assert.ok(!sent.includes(secret));
});

test('an amount that the model leaves out stays missing, and the rest of the meal arrives', async () => {
  const [soup] = MODEL_MEAL.items;
  const { kcal, fatG, sugarG, ...known } = soup;
  model.reply(replies.json({ items: [soup, { ...known, kcal: null, fatG: 'some' }] }));
  assert.deepEqual((await analyse(await server.signUp(), 'photo', png())).body, { items: [soup, known] });
});

test('what is no usable image never reaches the model', async () => {
  const user = await server.signUp();
  const cutJpeg = Buffer.from('ffd8ffe00010', 'hex');
  for (const bytes of [Buffer.from('<svg/>'), Buffer.alloc(0), cutJpeg, png().subarray(0, 12), png(5000, 5000)]) {
    assert.deepEqual(refusalOf(await analyse(user, 'photo', bytes)), [422, 'bad_media']);
  }
  assert.deepEqual(refusalOf(await analyse(user, 'photo', Buffer.alloc(MEDIA_LENGTH))), [413, 'too_large']);
  assert.deepEqual(refusalOf(await analyse(user, 'photo', png(), 'Klingon')), [400, 'invalid_input']);
  assert.deepEqual(model.requests, []);
});

test("a model's failure is final or passing, and its words stay out of the log", async () => {
  const user = await server.signUp();
  model.reply(replies.refusal(500, 'private words'), replies.text('private words'), replies.hangUp());
  for (const expected of [
    [502, 'analysis_failed'],
    [502, 'analysis_failed'],
    [503, 'model_busy'],
  ]) {
    assert.deepEqual(refusalOf(await analyse(user, 'photo', png())), expected);
  }
  assert.match(server.logs.join(''), /"code":"refused","modelStatus":500/);
  assert.doesNotMatch(server.logs.join(''), /private words/);
});

test('a user gets one analysis at a time and 60 an hour', async () => {
  const user = await server.signUp();
  let release;
  model.reply(replies.after(new Promise((resolve) => (release = resolve)), replies.json(MODEL_MEAL)));
  const first = analyse(user, 'photo', png());
  await model.received(1);
  assert.deepEqual(refusalOf(await analyse(user, 'photo', png())), [503, 'model_busy']);
  assert.equal((await analyse(await server.signUp(), 'photo', png())).status, 200);
  release();
  assert.equal((await first).status, 200);
  for (let count = 2; count < 60; count++) assert.equal((await analyse(user, 'photo', png())).status, 200);
  assert.deepEqual(refusalOf(await analyse(user, 'photo', png())), [429, 'rate_limited']);
});

test('recordings become about a minute of 16 kHz mono WAV at most', { skip: WITHOUT_FFMPEG }, async () => {
  const user = await server.signUp();
  for (const [name, seconds, kept] of [
    ['phone.m4a', 2, 2],
    ['browser.webm', 2, 2],
    ['long.m4a', 70, 61],
  ]) {
    model.reset();
    const { body } = await analyse(user, 'voice', tone(name, seconds), 'tr');
    assert.deepEqual(body, { ...MODEL_MEAL, transcript: MODEL_TRANSCRIPT });
    const [speech, chat] = model.requests.map((request) => request.body);
    const wav = Buffer.from(await speech.file.arrayBuffer());
    assert.deepEqual([wav.readUInt16LE(22), wav.readUInt32LE(24), Math.round(wav.length / 32_000)], [1, 16_000, kept]);
    assert.equal(speech.language, 'tr');
    assert.deepEqual(JSON.parse(chat.messages[1].content), { spoken: MODEL_TRANSCRIPT });
  }
  assert.deepEqual(readdirSync(TMPDIR), []);
});

test('other formats are refused and leave no files, and silence gives no items', { skip: WITHOUT_FFMPEG }, async () => {
  const user = await server.signUp();
  const sound = tone('sound.wav', 1);
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${model.url}/sound.aac\n#EXT-X-ENDLIST\n`;
  for (const bytes of [Buffer.from(playlist), png(), tone('other.flac', 1), sound.subarray(0, 100), Buffer.alloc(0)]) {
    assert.deepEqual(refusalOf(await analyse(user, 'voice', bytes)), [422, 'bad_media']);
  }
  assert.deepEqual([model.requests, readdirSync(TMPDIR)], [[], []]);
  model.reply(replies.text(' '));
  assert.deepEqual((await analyse(user, 'voice', sound)).body, { items: [], transcript: '' });
});

test('a server says what it cannot analyse without a model or without ffmpeg', async (t) => {
  for (const [env, photo] of [
    [{}, false],
    [{ ...model.env, PATH: TMPDIR }, true],
    [{ ...model.env, SPEECH_NAME: '' }, true],
  ]) {
    const limited = await startTestServer({ env });
    t.after(limited.close);
    const user = await limited.signUp();
    assert.deepEqual((await user.call('GET', '/meals/analysis')).body, { photo, voice: false });
    assert.deepEqual(refusalOf(await analyse(user, 'voice', png())), [409, 'no_analysis']);
    assert.equal((await analyse(user, 'photo', png())).status, photo ? 200 : 409);
  }
});
