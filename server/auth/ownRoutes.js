// What a signed-in user does about their own account.
import { z } from 'zod';
import { findLink } from '../care/linkTable.js';
import { bearerToken } from '../http/access.js';
import { apiError } from '../http/errors.js';
import { limitRate } from '../http/rateLimit.js';
import { changePassword, confirmRecoveryCode, replaceRecoveryCode } from './credentials.js';
import { createGuessLimit } from './guessLimit.js';
import { newPassword, typedSecret } from './schemas.js';

const route = (summary, fields, reply = {}) => ({
  bodyLimit: 8192,
  config: { rateLimit: limitRate(100, 15) },
  schema: { summary, body: z.object(fields), response: { 200: z.object(reply) } },
});

const PENDING = {
  schema: {
    summary: 'What the account waits for its owner to confirm',
    response: { 200: z.object({ recoveryCode: z.boolean(), sharing: z.boolean() }) },
  },
};

export async function ownRoutes(app) {
  const { db } = app;
  const [guessPassword, guessCode] = [createGuessLimit(app.now), createGuessLimit(app.now)];

  const proving = (guess, attempt, refusal) => async (request) => {
    const { userId } = request.session;
    const call = { ...request.body, userId, token: bearerToken(request) };
    const outcome = await guess({ account: userId, address: request.ip }, () => attempt(db, call));
    // Not 401, which would sign the app out.
    if (!outcome) throw apiError(403, 'wrong_credentials', refusal);
    return { recoveryCode: outcome.recoveryCode };
  };

  app.post(
    '/auth/password',
    route('Change the password, and end all other sessions', { password: typedSecret, newPassword }),
    proving(guessPassword, changePassword, 'The password is wrong.'),
  );

  app.post(
    '/auth/recovery',
    route('A new recovery code, which ends the one before', { password: typedSecret }, { recoveryCode: z.string() }),
    proving(guessPassword, replaceRecoveryCode, 'The password is wrong.'),
  );

  app.post(
    '/auth/recovery/confirm',
    route('Say that the recovery code has been saved', { recoveryCode: typedSecret }),
    proving(guessCode, confirmRecoveryCode, 'The recovery code is wrong.'),
  );

  app.get('/auth/pending', PENDING, async ({ session: { userId } }) => {
    const user = await db.selectFrom('users').select('recovery_confirmed').where('id', '=', userId).executeTakeFirst();
    const paused = await findLink(db, { member_id: userId, status: 'paused' });
    return { recoveryCode: user?.recovery_confirmed === 0, sharing: Boolean(paused) };
  });
}
