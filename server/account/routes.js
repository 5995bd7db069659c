import { z } from 'zod';
import { createGuessLimit } from '../auth/guessLimit.js';
import { typedSecret } from '../auth/schemas.js';
import { passwordMatches } from '../auth/secrets.js';
import { rememberDeleted } from '../auth/standing.js';
import { eraseDeletedRows } from '../db/sqlite.js';
import { apiError } from '../http/errors.js';

const schema = {
  summary: 'Delete the account and everything in it',
  body: z.object({ password: typedSecret }),
  response: { 200: z.object({}) },
};

export default async function accountRoutes(app) {
  const { db } = app;
  const guess = createGuessLimit(app.now);

  app.delete('/account', { schema }, async ({ session: { userId }, body, ip }) => {
    const user = await db.selectFrom('users').select('password_hash').where('id', '=', userId).executeTakeFirst();
    const isOwner = await guess({ account: userId, address: ip }, () =>
      passwordMatches(user?.password_hash, body.password),
    );
    // Not 401, which would sign the app out.
    if (!isOwner) throw apiError(403, 'wrong_credentials', 'The password is wrong.');
    await db.transaction().execute(async (trx) => {
      await rememberDeleted(trx, userId);
      await trx.deleteFrom('users').where('id', '=', userId).execute();
    });
    await eraseDeletedRows(db);
    return {};
  });
}
