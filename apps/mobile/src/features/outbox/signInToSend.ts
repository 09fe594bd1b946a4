import { create } from "zustand";
import { session } from "@/api/session";
import { requireSignIn } from "@/features/account/requireSignIn";
import { attempt } from "@/ui/attempt";
import { signReports } from "./outbox";

export const useSigningIn = create(() => ({ isSigningIn: false }));

/** Whoever signs in from a report's own prompt puts their name to it. */
export async function signInToSend(ids: readonly string[]): Promise<void> {
  useSigningIn.setState({ isSigningIn: true });
  const isSignedIn = await requireSignIn();
  const { user } = session.get();
  if (isSignedIn && user) await attempt(() => signReports(ids, user));
  useSigningIn.setState({ isSigningIn: false });
}
