import {
  type CanyonSummary,
  distanceM,
  type LatLng,
  placedReportListSchema,
  type Report,
} from "@canyon-topo/core";
import { mdiCrosshairsGps, mdiWaves } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { request } from "@/api/request";
import { CatalogueStatus } from "@/features/catalogue/CatalogueStatus";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { useShown } from "@/features/conditions/useReports";
import { CanyonRow } from "@/features/search/CanyonRow";
import { favourites } from "@/features/search/favourites";
import { findWhereabouts, recallWhereabouts, useWhereabouts } from "@/features/search/whereabouts";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { List } from "@/ui/List";
import { Muted, readingColumn } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Empty, Loading } from "@/ui/states";
import { Text } from "@/ui/Text";
import { TopTabs } from "@/ui/TopTabs";

const SCOPES = ["near", "favourites"] as const;
type Scope = (typeof SCOPES)[number];

/** About as far as one drives for a day out. */
const NEAR_M = 100_000;
const MOST_SHOWN = 30;
const NONE: Report[] = [];

/** From the catalogue, so that water levels, warnings and dates show with no signal. */
function useLatestReported(scope: Scope, near: LatLng | undefined): CanyonSummary[] {
  const canyons = useCatalogue((catalogue) => catalogue.canyons);
  const starred = favourites.use();
  return useMemo(() => {
    const inScope = ({ id, start }: CanyonSummary): boolean =>
      scope === "favourites" ? id in starred : Boolean(near && start && distanceM(near, start) <= NEAR_M);
    const found: CanyonSummary[] = [];
    for (const canyon of canyons.index.search({ sort: "report" })) {
      if (!canyon.latestReportDate || found.length === MOST_SHOWN) break;
      if (inScope(canyon)) found.push(canyon);
    }
    return found;
  }, [canyons, starred, scope, near]);
}

export function RecentScreen(): ReactElement {
  const { t, measures } = useWords();
  const { near } = useWhereabouts();
  const [scope, setScope] = useState<Scope>(
    near || Object.keys(favourites.use.getState()).length === 0 ? "near" : "favourites",
  );
  useEffect(recallWhereabouts, []);
  const canyons = useLatestReported(scope, near);
  const isLoading = useCatalogue(({ mark, error }) => !mark && !error);
  const { data } = useQuery({
    queryKey: ["reports", "recent", canyons.map(({ id, latestReportDate }) => id + latestReportDate)],
    queryFn: ({ signal }) => {
      const query = { canyons: canyons.map(({ id }) => id).join(), limit: 200 };
      return request("/reports", placedReportListSchema, { query, signal, token: null });
    },
    enabled: canyons.length > 0,
  });
  const reports = useShown(data?.reports ?? NONE);

  return (
    <Screen title={t("recent.title")}>
      <TopTabs tabs={SCOPES} current={scope} name={(name) => t(`recent.${name}.name`)} onChange={setScope} />
      <CatalogueStatus />
      {scope === "near" && !near ? (
        <Empty icon={mdiCrosshairsGps} title={t("recent.where.title")} body={t("recent.where.body")}>
          <Button mode="filled" label={t("recent.where.action")} onPress={findWhereabouts} />
        </Empty>
      ) : canyons.length === 0 && isLoading ? (
        <Loading />
      ) : canyons.length === 0 ? (
        <Empty
          icon={mdiWaves}
          title={t("recent.none")}
          body={t(`recent.${scope}.none`, { distance: measures.distance(NEAR_M) })}
        />
      ) : (
        <List
          data={canyons}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <>
              <CanyonRow canyon={item} from={near} tab="conditions" />
              <Quote
                report={reports.find(
                  ({ canyonId, visitDate }) => canyonId === item.id && visitDate === item.latestReportDate,
                )}
              />
            </>
          )}
        />
      )}
    </Screen>
  );
}

function Quote({ report }: { report: Report | undefined }): ReactElement | null {
  if (!report) return null;
  return (
    <View style={[readingColumn, styles.quote]}>
      <Text variant="bodyLarge">{report.text}</Text>
      <Muted small>{report.authorNickname}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { paddingHorizontal: 16, paddingBottom: 14, marginTop: -4 } });
