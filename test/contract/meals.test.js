import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { mealItem } from '#src/core/records/schemas.js';
import { png } from '../support/media.js';
import { startModelServer } from '../support/modelServer.js';
import { describeBackends, describeServer } from './backends.js';

const model = await startModelServer();
after(model.close);

const PHOTO = { inputType: 'photo', media: png().toString('base64'), language: 'en' };

describeBackends(
  'meals',
  ({ signUp }) => {
    test('a photo gives items that a meal can hold, and stores nothing', async () => {
      const { backend } = await signUp();
      assert.equal((await backend.mealAnalysisOffered()).photo, true);
      const { items, ...rest } = await backend.analyseMeal(PHOTO);
      assert.deepEqual(mealItem.required().array().min(1).parse(items), items);
      assert.deepEqual([rest, (await backend.changesSince('')).records], [{}, []]);
    });

    test('empty media and an unknown kind are refused', async () => {
      const { backend } = await signUp();
      await assert.rejects(backend.analyseMeal({ ...PHOTO, media: '' }), { code: 'bad_media', status: 422 });
      await assert.rejects(backend.analyseMeal({ ...PHOTO, inputType: 'video' }), { code: 'invalid_input' });
    });
  },
  model.env,
);

describeServer(
  'meals without a sign-in',
  ({ connect }) => {
    test('a stranger is refused', async () => {
      await assert.rejects(connect().analyseMeal(PHOTO), { code: 'unauthorized' });
      await assert.rejects(connect().mealAnalysisOffered(), { code: 'unauthorized' });
    });
  },
  model.env,
);
