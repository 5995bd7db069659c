import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { mealItem } from '../../src/core/records/schemas.js';
import { png } from '../support/media.js';
import { startModelServer } from '../support/modelServer.js';
import { describeBackends } from './backends.js';

const model = await startModelServer();
after(model.close);

const PHOTO = { inputType: 'photo', media: png().toString('base64'), language: 'en' };

describeBackends(
  'meals',
  ({ connect, signUp }) => {
    test('a photo gives items that a meal can hold, and stores nothing', async () => {
      const { backend } = await signUp();
      assert.equal((await backend.mealAnalysisOffered()).photo, true);
      const { items, ...rest } = await backend.analyseMeal(PHOTO);
      assert.deepEqual(mealItem.required().array().min(1).parse(items), items);
      assert.deepEqual([rest, (await backend.changesSince('')).records], [{}, []]);
    });

    test('empty media, an unknown kind and a stranger are refused', async () => {
      const { backend } = await signUp();
      await assert.rejects(backend.analyseMeal({ ...PHOTO, media: '' }), { code: 'bad_media', status: 422 });
      await assert.rejects(backend.analyseMeal({ ...PHOTO, inputType: 'video' }), { code: 'invalid_input' });
      await assert.rejects(connect().analyseMeal(PHOTO), { code: 'unauthorized' });
      await assert.rejects(connect().mealAnalysisOffered(), { code: 'unauthorized' });
    });
  },
  model.env,
);
