import type { CanyonSummary } from "@canyon-topo/core";
import { mdiImageFilterHdr, mdiMagnify, mdiPlus, mdiWaves } from "@mdi/js";
import { router } from "expo-router";
import { memo, type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { type FlatList, useWindowDimensions, View } from "react-native";
import { useUser } from "@/api/session";
import { addCanyon } from "@/features/account/addCanyon";
import { requireSignIn } from "@/features/account/requireSignIn";
import { CatalogueStatus } from "@/features/catalogue/CatalogueStatus";
import { syncCatalogue, useCatalogue } from "@/features/catalogue/catalogue";
import { DownloadAll } from "@/features/library/DownloadAll";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { List } from "@/ui/List";
import { ListItem } from "@/ui/ListItem";
import { readingColumn } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Empty, Failed, Loading } from "@/ui/states";
import { TYPING_PAUSE_MS } from "@/ui/typingPause";
import { CanyonRow } from "./CanyonRow";
import { FilterBar } from "./FilterBar";
import { type Filters, useFilters } from "./filters";
import { useSearchResults } from "./useSearchResults";
import { recallWhereabouts, useWhereabouts } from "./whereabouts";

/** No row is shorter, and the bars above and below the list take the room of one. */
const ROW_HEIGHT = 122;

export function SearchScreen(): ReactElement {
  const hasNothing = useCatalogue(({ canyons, mark }) => canyons.index.size === 0 && !mark);
  useEffect(recallWhereabouts, []);
  return (
    <Screen main>
      <FilterBar />
      <CatalogueStatus quiet={hasNothing} />
      <Results />
    </Screen>
  );
}

function Results(): ReactElement {
  const results = useSearchResults();
  const filters = useDeferredValue(useFilters());
  const text = filters.q;
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  if (results.length === 0) return <NoRows />;
  return <Rows results={results} filters={filters} isTyping={text !== settledText} />;
}

type RowsProps = { results: CanyonSummary[]; filters: Filters; isTyping: boolean };

/** While someone types, only the rows in sight are drawn. */
const Rows = memo(function Rows({ results, filters, isTyping }: RowsProps): ReactElement {
  const { near } = useWhereabouts();
  const inSight = Math.max(1, Math.ceil(useWindowDimensions().height / ROW_HEIGHT) - 1);
  const shown = isTyping ? results.slice(0, inSight) : results;
  const list = useRef<FlatList<CanyonSummary>>(null);
  // A new search starts from its best match.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);
  return (
    <List
      ref={list}
      data={shown}
      // By place, because changing a row's words costs much less than making another row.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => <CanyonRow canyon={item} from={near} />}
      ListHeaderComponent={RecentLink}
      ListFooterComponent={shown.length === results.length ? <DownloadAll canyons={results} /> : null}
      initialNumToRender={inSight}
    />
  );
});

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
