import { focusManager, QueryClient } from "@tanstack/react-query";
import { onWake } from "@/platform/wake";
import { session } from "./session";

export const queryClient = new QueryClient({
  defaultOptions: {
    // A connectivity flag is often wrong in a gorge, so nothing waits for it, and a failure shows at once with a retry.
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});

focusManager.setEventListener((refetchStale) => onWake(() => refetchStale()));

// Replies may be private to whoever asked.
session.use.subscribe((now, before) => {
  if (now.user?.id !== before.user?.id)
    void queryClient.resetQueries({ predicate: ({ meta }) => !meta?.isPublic });
});
