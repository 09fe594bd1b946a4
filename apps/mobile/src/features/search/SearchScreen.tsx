import type { CanyonSummary } from "@canyon-topo/core";
import { mdiImageFilterHdr, mdiMagnify, mdiPlus, mdiWaves } from "@mdi/js";
import { router } from "expo-router";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { FlatList, View } from "react-native";
import { useUser } from "@/api/session";
import { addCanyon } from "@/features/account/addCanyon";
import { requireSignIn } from "@/features/account/requireSignIn";
import { CatalogueStatus } from "@/features/catalogue/CatalogueStatus";
import { syncCatalogue, useCatalogue } from "@/features/catalogue/catalogue";
import { DownloadAll } from "@/features/library/DownloadAll";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { readingColumn } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Empty, Failed, Loading } from "@/ui/states";
import { CanyonRow } from "./CanyonRow";
import { FilterBar } from "./FilterBar";
import { useFilters } from "./filters";
import { useSearchResults } from "./useSearchResults";
import { recallWhereabouts, useWhereabouts } from "./whereabouts";

export function SearchScreen(): ReactElement {
  const results = useSearchResults();
  const hasNothing = useCatalogue(({ canyons, mark }) => canyons.index.size === 0 && !mark);
  const { near } = useWhereabouts();
  useEffect(recallWhereabouts, []);
  const list = useRef<FlatList<CanyonSummary>>(null);
  // A new search starts from its best match.
  useEffect(
    () => useFilters.subscribe(() => list.current?.scrollToOffset({ offset: 0, animated: false })),
    [],
  );
  return (
    <Screen main>
      <FilterBar />
      <CatalogueStatus quiet={hasNothing} />
      {results.length === 0 ? (
        <NoRows />
      ) : (
        // Not a recycling list: that leaves rows out of order for the keyboard and screen readers.
        <FlatList
          ref={list}
          data={results}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CanyonRow canyon={item} from={near} />}
          ListHeaderComponent={RecentLink}
          ListFooterComponent={<DownloadAll canyons={results} />}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </Screen>
  );
}

/** Out of the way once the person is searching, and while nobody has reported anything. */
function RecentLink(): ReactElement | null {
  const { t } = useWords();
  const isSearching = useFilters((filters) => Object.values(filters).some(Boolean));
  const canyons = useCatalogue((catalogue) => catalogue.canyons);
  const hasReports = useMemo(
    () => Boolean(canyons.index.search({ sort: "report" }, { limit: 1 })[0]?.latestReportDate),
    [canyons],
  );
  if (isSearching || !hasReports) return null;
  return (
    <View style={[readingColumn, { paddingHorizontal: 16 }]}>
      <ListItem icon={mdiWaves} title={t("recent.title")} onPress={() => router.push("/recent")} />
    </View>
  );
}

function NoRows(): ReactElement {
  const { t } = useWords();
  const user = useUser();
  const { canyons, mark, error, syncing } = useCatalogue();
  // With part of the catalogue, "nothing matches" might not be true.
  if (!mark && !error) return <Loading />;
  if (canyons.index.size > 0) {
    return (
      <Empty icon={mdiMagnify} title={t("search.noMatch.title")} body={t("search.noMatch.body")}>
        <Button label={t("search.noMatch.action")} onPress={() => useFilters.setState({}, true)} />
      </Empty>
    );
  }
  if (!mark)
    return <Failed error={error} body={t("search.neverSynced")} retrying={syncing} onRetry={syncCatalogue} />;
  return (
    <Empty icon={mdiImageFilterHdr} title={t("search.empty.title")} body={t("search.empty.body")}>
      {user ? (
        <Button mode="filled" icon={mdiPlus} label={t("account.addCanyon")} onPress={addCanyon} />
      ) : (
        <Button label={t("search.empty.signIn")} onPress={requireSignIn} />
      )}
    </Empty>
  );
}
