import type { Report } from "@canyon-topo/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { describeFailure } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { FieldError } from "@/ui/TextField";
import { fetchReports } from "./storedReports";
import { useShown } from "./useReports";

/** The pages after the first, which the device does not keep. */
export function useOlderReports(
  canyonId: string,
  start: string | null | undefined,
): { reports: Report[]; more: ReactElement | null } {
  const { t } = useWords();
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ["reports", canyonId, "older", start],
    queryFn: ({ pageParam, signal }) => fetchReports(canyonId, { cursor: pageParam, signal }),
    initialPageParam: start ?? undefined,
    getNextPageParam: ({ next }) => next,
    // Fetched on request, and from then on refreshed with the rest.
    enabled: ({ state }) => state.data !== undefined,
    gcTime: 0,
    meta: { isPublic: true },
  });
  const reports = useShown(useMemo(() => data?.pages.flatMap((page) => page.reports) ?? [], [data]));
  const more = (
    <View style={styles.more}>
      {error && <FieldError>{describeFailure(error)}</FieldError>}
      <Button label={t("conditions.older")} busy={isFetching} onPress={fetchNextPage} />
    </View>
  );
  return { reports, more: start && (!data || hasNextPage) ? more : null };
}

const styles = StyleSheet.create({ more: { gap: 12 } });
