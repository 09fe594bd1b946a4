import type { Person } from "@canyon-topo/core";
import { create } from "zustand";
import { session } from "@/api/session";
import { requireSignIn } from "@/features/account/requireSignIn";
import { attempt } from "@/ui/attempt";
import { amend, outbox, signReports } from "./outbox";

export const useSigningIn = create(() => ({ isSigningIn: false }));

function sign(ids: readonly string[], user: Person): void {
  signReports(ids, user);
  // Written under one person's expired session, and another signed in: either may be its author, so they are asked.
  for (const id of ids) {
    const item = outbox.read()[id];
    if (item?.onServer === "no" && item.author?.id !== user.id) amend(id, { author: null });
  }
}

/** Whoever signs in from a report's own prompt puts their name to it. */
export async function signInToSend(ids: readonly string[]): Promise<void> {
  useSigningIn.setState({ isSigningIn: true });
  const isSignedIn = await requireSignIn();
  const { user } = session.get();
  if (isSignedIn && user) await attempt(() => sign(ids, user));
  useSigningIn.setState({ isSigningIn: false });
}
