import { randomInt, randomUUID } from "node:crypto";
import type { User } from "@canyon-topo/core";
import { eq } from "drizzle-orm";
import type { Config } from "../config";
import type { Queries } from "../db/engine";
import { only } from "../db/only";
import { users } from "../db/schema";

export type UserRow = typeof users.$inferSelect;

/** The role follows the MODERATORS setting, so it is not stored. */
export type Account = UserRow & Pick<User, "role">;

export function withRole(row: UserRow, { moderators }: Pick<Config, "moderators">): Account {
  return { ...row, role: moderators.has(row.email) ? "moderator" : "canyoner" };
}

export function toUser({ id, nickname, nicknameChosen, role, createdAt, banReason }: Account): User {
  return {
    id,
    nickname,
    nicknameChosen,
    role,
    createdAt: createdAt.toISOString(),
    banReason: banReason ?? undefined,
  };
}

export async function findUser(db: Queries, id: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  return user;
}

export async function findUserByEmail(db: Queries, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function findOrCreateUser(
  tx: Queries,
  newcomer: { email: string; createdAt: Date; banReason?: string | null },
): Promise<UserRow> {
  const known = await findUserByEmail(tx, newcomer.email);
  if (known) return known;
  const nickname = `Canyoner ${randomInt(10_000, 100_000)}`;
  return only(
    await tx
      .insert(users)
      .values({ ...newcomer, id: randomUUID(), nickname })
      .returning(),
  );
}

/** Null for someone who is not signed in. */
export type Viewer = Pick<Account, "id" | "role"> | null;
