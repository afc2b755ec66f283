import type { Session, User } from '@alcove/shared/contract/auth';
import { createNotFoundError } from '@alcove/shared/contract/errors';
import { eq, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { sessions, users } from '../../models/users';
import type { Queryable } from '../database/database';
import { disconnectSockets } from '../live/publish';
import type { Caller } from './callers';
import { createToken, hashToken, SESSION_TOKEN_PREFIX } from './secrets';

async function findUser(database: Queryable, condition: SQL): Promise<User | undefined> {
  const { id, email, displayName, householdId, role } = users;
  const [user] = await database
    .select({ id, email, displayName, householdId, role })
    .from(users)
    .where(condition);
  return user;
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  const user = await findUser(database, eq(users.id, userId));
  if (!user) throw createNotFoundError('user', userId);
  return user;
}

/** Starts a session for a verified `email`, creating the user on first sign-in. */
export async function createSession(database: Queryable, email: string): Promise<Session> {
  await database.insert(users).values({ id: randomUUID(), email }).onConflictDoNothing();
  const user = await findUser(database, eq(users.email, email));
  if (!user) throw createNotFoundError('user', 'with this email');

  const token = createToken(SESSION_TOKEN_PREFIX);
  await database
    .insert(sessions)
    .values({ id: randomUUID(), tokenHash: hashToken(token), userId: user.id });
  return { token, user };
}

export async function deleteSession(database: Queryable, caller: Caller): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, caller.credentialId));
  if (caller.role === 'owner' || caller.role === 'member') {
    await disconnectSockets(database, caller.householdId, caller.credentialId);
  }
}
