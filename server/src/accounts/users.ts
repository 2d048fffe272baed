import type { Queryable } from '../db/pool.js';
import { createInvalidSessionError, type UserSession } from './sessions.js';

export interface User {
  id: string;
  email: string;
  passwordHash: string | null;
  isEmailVerified: boolean;
  createdAt: Date;
}

/** Returns undefined when the address already has an account. */
export async function insertUser(db: Queryable, user: Omit<User, 'id'>): Promise<User | undefined> {
  const { rows } = await db.query<User>(
    `insert into users (email, password_hash, is_email_verified, created_at)
     values ($1, $2, $3, $4)
         on conflict (email) do nothing
     returning id, email, password_hash as "passwordHash", is_email_verified as "isEmailVerified",
               created_at as "createdAt"`,
    [user.email, user.passwordHash, user.isEmailVerified, user.createdAt],
  );
  return rows[0];
}

/** Throws 401 when the account has been deleted since the request was authenticated. */
export async function getSessionUser(db: Queryable, session: UserSession): Promise<User> {
  const { rows } = await db.query<User>(
    `select id, email, password_hash as "passwordHash", is_email_verified as "isEmailVerified",
            created_at as "createdAt"
       from users
      where id = $1`,
    [session.userId],
  );
  const [user] = rows;
  if (!user) throw createInvalidSessionError();
  return user;
}

export async function findUserByEmail(db: Queryable, email: string): Promise<User | undefined> {
  const { rows } = await db.query<User>(
    `select id, email, password_hash as "passwordHash", is_email_verified as "isEmailVerified",
            created_at as "createdAt"
       from users
      where email = $1`,
    [email],
  );
  return rows[0];
}

/** Holds the row until the transaction ends, like `withUserLock`. */
export async function lockUserByEmail(db: Queryable, email: string): Promise<User | undefined> {
  const { rows } = await db.query<User>(
    `select id, email, password_hash as "passwordHash", is_email_verified as "isEmailVerified",
            created_at as "createdAt"
       from users
      where email = $1
        for no key update`,
    [email],
  );
  return rows[0];
}

export async function updateCredentials(db: Queryable, user: User): Promise<void> {
  await db.query('update users set password_hash = $2, is_email_verified = $3 where id = $1', [
    user.id,
    user.passwordHash,
    user.isEmailVerified,
  ]);
}

export async function hasUser(db: Queryable, userId: string): Promise<boolean> {
  const { rowCount } = await db.query('select from users where id = $1', [userId]);
  return rowCount === 1;
}

export async function lockUserForDeletion(db: Queryable, userId: string): Promise<void> {
  await db.query('select from users where id = $1 for update', [userId]);
}

export async function deleteUser(db: Queryable, userId: string): Promise<void> {
  await db.query('delete from users where id = $1', [userId]);
}
