import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import { SIGN_IN_CODE_LENGTH } from '@alcove/shared/contract/auth';
import { ApiError } from '@alcove/shared/contract/errors';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';
import { signInCodes } from '../../models/users';
import type { Services } from '../services';
import { createSignature } from './secrets';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

const generateCode = customAlphabet('0123456789', SIGN_IN_CODE_LENGTH);

// Six digits can be enumerated, so the hash is keyed.
function hashCode({ config }: Services, email: string, code: string): string {
  return createSignature(config, 'sign-in-code', `${email}\n${code}`);
}

/** Mails a new code, which replaces any earlier code for `email`. */
export async function sendSignInCode(services: Services, email: string): Promise<void> {
  const code = generateCode();
  const values = {
    codeHash: hashCode(services, email, code),
    attemptCount: 0,
    expiresAt: new Date(services.clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await services.database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });

  try {
    await services.mailer.sendMail({
      to: email,
      subject: `${code} is your Alcove code`,
      text:
        `Enter ${code} in Alcove to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\n` +
        'If you did not ask for it, you can ignore this message.',
    });
  } catch (error) {
    services.logger.error({ error }, 'sign-in mail failed');
    throw new ApiError(503, 'mail_unavailable', 'the mail server did not accept the message');
  }
}

/** Deletes the code if it matches, so that it works once. Throws otherwise. */
export async function consumeSignInCode(
  services: Services,
  email: string,
  code: string,
): Promise<void> {
  const { database, clock } = services;
  const isCurrentCode = and(
    eq(signInCodes.email, email),
    gt(signInCodes.expiresAt, new Date(clock.now())),
  );
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(isCurrentCode, lt(signInCodes.attemptCount, MAX_ATTEMPTS)));
  if (attempt.rowCount === 0) {
    throw new ApiError(400, 'sign_in_code_expired', 'email has no code with attempts left');
  }

  const match = await database
    .delete(signInCodes)
    .where(and(isCurrentCode, eq(signInCodes.codeHash, hashCode(services, email, code))));
  if (match.rowCount === 0) throw new ApiError(400, 'sign_in_code_invalid', 'code does not match');
}
