import type { User } from "../account/schema";

/** Only its author or a moderator changes or deletes a canyon, or sees what is not public. */
export function mayEdit(
  { authorId }: { authorId: string | null },
  user: Pick<User, "id" | "role"> | null | undefined,
): boolean {
  return user?.id === authorId || user?.role === "moderator";
}
