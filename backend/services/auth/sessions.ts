import type { Tokens } from '@prumo/core/contracts/auth/auth';
import { Refusal } from '@prumo/core/contracts/refusal';
import { DAY_MS } from '@prumo/core/time/units';
import { fixedOffsetAt, isoOf } from '@prumo/core/time/zone';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../data/database';
import { foundOrDenied, onlyRow } from '../../data/errors';
import { accounts, memberships, sessions } from '../../models/auth';
import type { SignedIn, ClientInfo } from '../actor';
import type { Context } from '../context';
import { sameSecret, signFor } from '../secrets';
import { signAccessToken } from './access-tokens';
import { deviceLabelOf } from './device-label';
import { membershipHoldsAt, selectIdentities } from './identity';
import { extendLastWorkdays } from './leavers';
import { revokeWhere, wasRevoked } from './revocations';

type Session = typeof sessions.$inferSelect;

/** A person's session ends after this long unused. A terminal's lasts until it is revoked. */
export const IDLE_LIMIT_MS = 60 * DAY_MS;

/** Derived, not stored: a copy of the database holds no token, and a lost reply can be repeated. */
const refreshTokenOf = (context: Context, sessionId: string, generation: number | string) =>
  `${sessionId}.${generation}.${signFor(context, 'refresh token', `${sessionId}.${generation}`)}`;

function readRefreshToken(context: Context, token = '') {
  const [sessionId = '', generation = ''] = token.split('.');
  const genuine = sameSecret(token, refreshTokenOf(context, sessionId, generation));
  return genuine ? { sessionId, generation: Number(generation) } : undefined;
}

async function tokensOf(context: Context, db: Queryable, session: Session) {
  const now = context.clock.now();
  const identities = await selectIdentities(db).execute({ ids: [session.id], now: isoOf(now) });
  return identities.map(({ accountId, terminalId, role, companyId, zone }) => ({
    accessToken: signAccessToken(context, {
      sub: accountId ?? terminalId ?? '',
      sid: session.id,
      role,
      companyId,
      utcOffset: role === 'leaver' && zone ? fixedOffsetAt(now, zone) : undefined,
    }),
    refreshToken: refreshTokenOf(context, session.id, session.generation),
  }));
}

/** What the sessions of one sign-in share. A new one has no id or time yet. */
interface SignIn {
  accountId: string;
  device: string | null;
  signInId?: string;
  signedInAt?: Date;
}

type Holder = { companyId: string | null } & (SignIn | { terminalId: string });

export async function openSession(
  context: Context,
  db: Queryable,
  holder: Holder,
): Promise<Tokens> {
  const rotatedAt = new Date(context.clock.now());
  const session = onlyRow(
    await db
      .insert(sessions)
      .values({ signedInAt: rotatedAt, ...holder, rotatedAt })
      .returning(),
  );
  return foundOrDenied(await tokensOf(context, db, session));
}

/** Among the companies that the account belongs to at present, or just `only`. */
export async function lastChosenCompany(
  context: Context,
  db: Queryable,
  accountId: string,
  only?: string,
) {
  const [membership] = await db
    .select({ companyId: memberships.companyId })
    .from(memberships)
    .where(
      and(
        eq(memberships.accountId, accountId),
        only ? eq(memberships.companyId, only) : undefined,
        membershipHoldsAt(isoOf(context.clock.now())),
      ),
    )
    .orderBy(desc(memberships.chosenAt))
    .limit(1);
  return membership?.companyId ?? null;
}

/** Opens a session in the given company, or else in the one that the account chose last, if any. */
export const signIn = async (
  context: Context,
  db: Queryable,
  { userAgent }: ClientInfo,
  { accountId, companyId }: { accountId: string; companyId?: string | null },
): Promise<Tokens> =>
  openSession(context, db, {
    accountId,
    companyId: companyId ?? (await lastChosenCompany(context, db, accountId)),
    device: deviceLabelOf(userAgent),
  });

/** Until the transaction ends the password stays as it is, so a change of it misses no new session. */
export const holdAccount = async (tx: Transaction, accountId: string) =>
  onlyRow(await tx.select().from(accounts).where(eq(accounts.id, accountId)).for('share'));

/** For whatever ends sessions or changes the way in. Sign-ins under way finish first; new ones wait. */
export const lockAccount = async (tx: Transaction, accountId: string) =>
  onlyRow(await tx.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update'));

/** The caller's session may have ended since the call began. Ask once the account is held. */
export async function liveSession(tx: Transaction, sessionId: string) {
  const [session] = await tx.select().from(sessions).where(eq(sessions.id, sessionId));
  if (!session) throw new Refusal('not_signed_in');
  return session;
}

/** Whom to open a further session for. */
export async function holdSignIn(tx: Transaction, { accountId, sessionId }: SignedIn) {
  await holdAccount(tx, accountId);
  const { signInId, signedInAt, device } = await liveSession(tx, sessionId);
  return { accountId, signInId, signedInAt, device };
}

async function endSignIn(db: Queryable, sessionId: string) {
  const { id, signInId } = sessions;
  const itsSignIn = db.select({ signInId }).from(sessions).where(eq(id, sessionId));
  await revokeWhere(db, inArray(signInId, itsSignIn));
}

/**
 * The token before the current one gets the current one again, as its reply may have been lost.
 * A person's older token can only be a copy, so it ends the sign-in for both holders. Only this
 * server can sign a token, so one that is ahead of its session shows that the database was restored.
 */
function verdictOn(generation: number, session: Session, now: number) {
  const idleMs = session.terminalId ? 0 : now - session.rotatedAt.getTime();
  if (idleMs >= IDLE_LIMIT_MS) return 'refuse';
  if (generation === session.generation) return 'rotate';
  if (generation > session.generation) return 'catch_up';
  if (generation === session.generation - 1) return 'repeat';
  return session.terminalId ? 'refuse' : 'revoke';
}

/** The session as it stands after taking the token, unless it refuses it. */
async function redeem(context: Context, tx: Transaction, sessionId: string, generation: number) {
  const isPresented = eq(sessions.id, sessionId);
  const [session] = await tx.select().from(sessions).where(isPresented).for('update');
  if (!session) return undefined;
  const now = context.clock.now();
  let verdict = verdictOn(generation, session, now);
  if (verdict === 'catch_up') {
    context.log.warn(
      { sessionId },
      'A token is newer than the database, which must have been restored',
    );
    verdict = (await wasRevoked(context, sessionId)) ? 'revoke' : 'rotate';
  }
  if (verdict === 'repeat') return session;
  if (verdict === 'revoke') await endSignIn(tx, sessionId);
  if (verdict !== 'rotate') return undefined;
  const rotation = { generation: generation + 1, rotatedAt: new Date(now) };
  await tx.update(sessions).set(rotation).where(isPresented);
  return { ...session, ...rotation };
}

/** The access token of another session of the same sign-in, while that one lasts. */
async function accessTokenBeside(context: Context, session: Session, id = session.id) {
  if (id === session.id) return undefined;
  const [other] = await context.db
    .update(sessions)
    .set({ rotatedAt: session.rotatedAt })
    .where(and(eq(sessions.id, id), eq(sessions.signInId, session.signInId)))
    .returning();
  const [tokens] = other ? await tokensOf(context, context.db, other) : [];
  return tokens?.accessToken;
}

export async function refreshSession(
  context: Context,
  refreshToken?: string,
  sessionId?: string,
): Promise<Tokens> {
  const presented = readRefreshToken(context, refreshToken);
  const session =
    presented &&
    (await context.db.transaction((tx) =>
      redeem(context, tx, presented.sessionId, presented.generation),
    ));
  if (!session) throw new Refusal('not_signed_in');
  if (session.accountId) await extendLastWorkdays(context, session.accountId);
  const accessToken = await accessTokenBeside(context, session, sessionId);
  if (accessToken)
    return { accessToken, refreshToken: refreshTokenOf(context, session.id, session.generation) };
  const [tokens] = await tokensOf(context, context.db, session);
  if (!tokens) throw new Refusal('not_signed_in');
  return tokens;
}

export async function endSession(context: Context, refreshToken?: string): Promise<void> {
  const presented = readRefreshToken(context, refreshToken);
  if (presented) await endSignIn(context.db, presented.sessionId);
}

export async function revokeSessions(db: Queryable, accountId: string, exceptId?: string) {
  const others = exceptId ? ne(sessions.id, exceptId) : undefined;
  await revokeWhere(db, and(eq(sessions.accountId, accountId), others));
}
