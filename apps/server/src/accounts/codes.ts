import { and, eq, isNull, lt } from "drizzle-orm";
import type { Queries } from "../db/engine";
import { signIns } from "../db/schema";
import { tooSoon } from "../http/refusal";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../units";

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;
const WRONG_TRIES_PER_DAY = 20;

type SignIn = typeof signIns.$inferSelect;
/** One address at one instant. */
export type Attempt = { addressHash: string; at: Date };

export async function findSignIn(db: Queries, addressHash: string): Promise<SignIn | undefined> {
  const [row] = await db.select().from(signIns).where(eq(signIns.addressHash, addressHash));
  return row;
}

export async function updateSignIn(
  tx: Queries,
  { addressHash, at }: Attempt,
  changes: Partial<SignIn>,
): Promise<void> {
  const set = { ...changes, updatedAt: at };
  await tx
    .insert(signIns)
    .values({ addressHash, ...set })
    .onConflictDoUpdate({ target: signIns.addressHash, set });
}

/** Counts a code against the address's allowance before it is sent, so that parallel requests cannot pass it. */
export async function reserveCode(tx: Queries, attempt: Attempt): Promise<void> {
  const now = attempt.at.getTime();
  await tx
    .delete(signIns)
    .where(and(lt(signIns.updatedAt, new Date(now - DAY_MS)), isNull(signIns.banReason)));
  const recent =
    (await findSignIn(tx, attempt.addressHash))?.requestedAt.filter((at) => at > now - HOUR_MS) ?? [];
  if (recent.length >= CODES_PER_HOUR) {
    const waitMs = Math.min(...recent) + HOUR_MS - now;
    throw tooSoon(waitMs, {
      key: "account.tooManyCodes",
      values: { minutes: Math.ceil(waitMs / MINUTE_MS) },
    });
  }
  await updateSignIn(tx, attempt, { requestedAt: [...recent, now] });
}

/** A code that could not be sent costs nothing, and leaves the one before it valid. */
export async function cancelCode(tx: Queries, attempt: Attempt): Promise<void> {
  const requestedAt = (await findSignIn(tx, attempt.addressHash))?.requestedAt ?? [];
  const reserved = requestedAt.indexOf(attempt.at.getTime());
  await updateSignIn(tx, attempt, { requestedAt: requestedAt.filter((_, index) => index !== reserved) });
}

export async function storeCode(tx: Queries, attempt: Attempt, codeHash: string): Promise<void> {
  const codeExpiresAt = new Date(attempt.at.getTime() + CODE_MINUTES * MINUTE_MS);
  await updateSignIn(tx, attempt, { codeHash, codeExpiresAt, wrongTries: 0 });
}

/** Whether the code is right. A wrong one is counted, so the caller must commit before it refuses. */
export async function spendCode(tx: Queries, attempt: Attempt, codeHash: string): Promise<boolean> {
  const now = attempt.at.getTime();
  const signIn = await findSignIn(tx, attempt.addressHash);
  const failed = signIn?.failedAt.filter((at) => at > now - DAY_MS) ?? [];
  if (failed.length >= WRONG_TRIES_PER_DAY) {
    const waitMs = Math.min(...failed) + DAY_MS - now;
    throw tooSoon(waitMs, { key: "account.tooManyTries", values: { hours: Math.ceil(waitMs / HOUR_MS) } });
  }
  if (!signIn?.codeHash || !signIn.codeExpiresAt || signIn.codeExpiresAt <= attempt.at) return false;
  if (signIn.codeHash === codeHash) {
    await updateSignIn(tx, attempt, { codeHash: null });
    return true;
  }
  const wrongTries = signIn.wrongTries + 1;
  await updateSignIn(tx, attempt, {
    wrongTries,
    failedAt: [...failed, now],
    codeHash: wrongTries < TRIES_PER_CODE ? signIn.codeHash : null,
  });
  return false;
}
