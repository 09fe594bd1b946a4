import { type Contributions, contributionsSchema } from "@canyon-topo/core";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { request } from "@/api/request";
import { useUser } from "@/api/session";

/** Invalidate it after changing one of the user's canyons or reports. */
export const CONTRIBUTIONS_KEY = ["contributions"];

export type ContributionsQuery = UseQueryResult<Contributions>;

/** The signed-in user's canyons and reports, in any state. */
export function useContributions(): ContributionsQuery {
  return useQuery({
    queryKey: CONTRIBUTIONS_KEY,
    queryFn: ({ signal }) => request("/me/contributions", contributionsSchema, { signal }),
    enabled: useUser() !== null,
  });
}
