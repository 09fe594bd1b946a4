import type { Rain } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import { keepRain } from "./keepRain";
import { fetchRain, savedRain } from "./storedRain";

const REFRESH_MS = 10 * 60_000;

/** The saved copy at once, then the server's. Null when there is neither. */
export function useRain(canyonId: string): Rain | null {
  const saved = useQuery({
    queryKey: ["saved-rain", canyonId],
    queryFn: async () => (await savedRain.read(canyonId)) ?? null,
    gcTime: 0,
    meta: { isPublic: true },
  });
  const remote = useQuery({
    queryKey: ["rain", canyonId],
    async queryFn({ signal }) {
      const rain = await fetchRain(canyonId, signal);
      void keepRain(canyonId, rain);
      return rain;
    },
    refetchInterval: REFRESH_MS,
    // A refresh that fails still redraws, since "now" has moved.
    notifyOnChangeProps: "all",
  });
  return remote.data ?? saved.data ?? null;
}
