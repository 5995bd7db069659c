import { z } from 'zod';
import { prepareAdmission } from '../account/invitations.js';
import { bearerToken } from '../http/access.js';
import { apiError } from '../http/errors.js';
import { limitRate } from '../http/rateLimit.js';
import { resetPassword, signIn, signUp } from './accounts.js';
import { createGuessLimit } from './guessLimit.js';
import { ownRoutes } from './ownRoutes.js';
import { email, newPassword, signedIn, signedInWithCode, typedSecret } from './schemas.js';
import { endSession } from './sessions.js';
import { STANDINGS, standingOf } from './standing.js';

const publicRoute = (summary, fields, reply) => ({
  bodyLimit: 8192,
  config: { access: ['public'], rateLimit: limitRate(1000, 15) },
  schema: { summary, body: z.object(fields), response: { 200: reply } },
});

export default async function authRoutes(app) {
  await app.register(ownRoutes);

  // Each route counts for itself, so wrong passwords never stand in the way of the recovery code.
  function limitingGuesses(attempt, refusal) {
    const guess = createGuessLimit(app.now);
    return async ({ body, ip }) => {
      const session = await guess({ account: body.email, address: ip }, () => attempt(app.db, body, app.now()));
      if (!session) throw apiError(401, 'wrong_credentials', refusal);
      return session;
    };
  }

  app.post(
    '/auth/signup',
    publicRoute(
      'Make an account',
      { email, password: newPassword, inviteCode: typedSecret.optional() },
      signedInWithCode,
    ),
    async ({ body }) => {
      const session = await signUp(app.db, body, app.now(), await prepareAdmission(app, body.inviteCode));
      if (!session) throw apiError(409, 'email_taken', 'There is already an account with this email address.');
      return session;
    },
  );

  app.post(
    '/auth/signin',
    publicRoute('Sign in', { email, password: typedSecret }, signedIn),
    limitingGuesses(signIn, 'The email address or the password is wrong.'),
  );

  app.post(
    '/auth/reset',
    publicRoute(
      'Set a new password with the recovery code, and end all other sessions',
      { email, recoveryCode: typedSecret, password: newPassword },
      signedInWithCode,
    ),
    limitingGuesses(resetPassword, 'The email address or the recovery code is wrong.'),
  );

  app.post(
    '/auth/standing',
    publicRoute(
      'What became of an account, and of the sign-in whose token was refused',
      { accountId: z.uuid(), token: typedSecret.optional() },
      z.object({ standing: z.enum(STANDINGS) }),
    ),
    async ({ body }) => ({ standing: await standingOf(app.db, body, app.now()) }),
  );

  app.post(
    '/auth/signout',
    { schema: { summary: 'End this session', response: { 200: z.object({}) } } },
    async (request) => {
      await endSession(app.db, bearerToken(request));
      return {};
    },
  );
}
