import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { createGuessLimit } from '../auth/guessLimit.js';
import { typedSecret } from '../auth/schemas.js';
import { passwordMatches } from '../auth/secrets.js';
import { apiError } from '../http/errors.js';
import { endAccount, startErasing } from './erasing.js';

// Most accounts are gone without trace by the time of the reply. A larger one does not keep its user waiting.
const LONGEST_WAIT_MS = 2000;

const schema = {
  summary: 'Delete the account and everything in it',
  body: z.object({ password: typedSecret }),
  response: { 200: z.object({}) },
};

export default async function accountRoutes(app) {
  const { db } = app;
  const guess = createGuessLimit(app.now);
  const erase = startErasing(app);

  app.delete('/account', { schema }, async ({ session: { userId }, body, ip }) => {
    const user = await db.selectFrom('users').select('password_hash').where('id', '=', userId).executeTakeFirst();
    const isOwner = await guess({ account: userId, address: ip }, () =>
      passwordMatches(user?.password_hash, body.password),
    );
    // Not 401, which would sign the app out.
    if (!isOwner) throw apiError(403, 'wrong_credentials', 'The password is wrong.');
    await endAccount(db, userId, app.now());
    await Promise.race([erase(userId), sleep(LONGEST_WAIT_MS, null, { ref: false })]);
    return {};
  });
}
