import { doneReplySchema, sessionReplySchema, type User, userSchema } from "@canyon-topo/core";
import { type RequestOptions, request } from "@/api/request";
import { session } from "@/api/session";
import { discardDraft, drafts } from "@/features/editor/draft/drafts";

export async function requestCode(email: string): Promise<void> {
  await request("/auth/request", doneReplySchema, { method: "POST", body: { email }, token: null });
}

export async function signIn(email: string, code: string): Promise<User> {
  const options = { method: "POST", body: { email, code }, token: null } as const;
  const { token, user } = await request("/auth/verify", sessionReplySchema, options);
  session.update({ token, user });
  return user;
}

/** Unsent writing stays on the device for its author. Copies of what their account holds do not. */
export async function signOut(): Promise<void> {
  const userId = session.get().user?.id;
  session.update({ token: null, user: null });
  for (const draft of Object.values(drafts.read())) {
    if (draft.ownerId === userId && !draft.unsent) await discardDraft(draft);
  }
}

async function takeUser(options?: RequestOptions): Promise<void> {
  const user = await request("/me", userSchema, options);
  // The person may have signed out while the reply was on its way.
  if (session.get().user?.id === user.id) session.update({ user });
}

export const rename = (nickname: string): Promise<void> => takeUser({ method: "PATCH", body: { nickname } });

/** Picks up a new role, or a nickname changed on another device. With no answer, the stored user stands. */
export function refreshUser(): void {
  if (session.get().token) takeUser().catch(() => {});
}
