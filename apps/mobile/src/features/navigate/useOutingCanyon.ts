import type { Canyon } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import { type Outing, outingGuides } from "./outing";

/** The canyon as the outing began with it. Undefined while it is being read, null when there is none. */
export function useOutingCanyon(outing: Outing | null): Canyon | null | undefined {
  const guideId = outing?.guideId;
  const { data, isError } = useQuery({
    queryKey: ["outing-guide", guideId],
    queryFn: async () => (guideId && (await outingGuides.read(guideId))) || null,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    meta: { isPublic: true },
  });
  return isError ? null : data;
}
