import { mdiNotebookEditOutline, mdiPlus } from "@mdi/js";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { session } from "@/api/session";
import { addCanyon } from "@/features/account/addCanyon";
import { requireSignIn } from "@/features/account/requireSignIn";
import { drafts } from "@/features/editor/draft/drafts";
import { ConfirmRemoval } from "@/features/editor/sending/ConfirmRemoval";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { List } from "@/ui/List";
import { readingColumn } from "@/ui/layout";
import { Notice, StaleNotice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Empty, Failed, Loading } from "@/ui/states";
import { TopTabs } from "@/ui/TopTabs";
import { OwnCanyonCard } from "./OwnCanyonCard";
import { OwnReports } from "./OwnReports";
import { type Contribution, ownCanyons } from "./ownCanyons";
import { type ContributionsQuery, useContributions } from "./useContributions";

const TABS = ["canyons", "reports"] as const;

export function ContributionsScreen(): ReactElement {
  const { t } = useWords();
  const token = session.use((current) => current.token);
  const tab = useLocalSearchParams().tab === "reports" ? "reports" : "canyons";
  // Here and not in each tab, which would fetch it again whenever it is opened.
  const query = useContributions();
  const add = (
    <Button
      mode="filled"
      icon={mdiPlus}
      label={t("contributions.add")}
      onPress={addCanyon}
      style={styles.add}
    />
  );
  return (
    <Screen title={t("contributions.title")} footer={tab === "canyons" && add}>
      <TopTabs<(typeof TABS)[number]>
        tabs={TABS}
        current={tab}
        name={(name) => t(`contributions.tabs.${name}`)}
        onChange={(name) => router.setParams({ tab: name })}
      />
      {!token && (
        <Notice
          band
          tone="neutral"
          text={t("contributions.signedOut")}
          action={<Button mode="text" label={t("editor.locked.signIn")} onPress={requireSignIn} />}
        />
      )}
      {tab === "canyons" ? <OwnCanyons query={query} /> : <OwnReports query={query} />}
    </Screen>
  );
}

function OwnCanyons({ query }: { query: ContributionsQuery }): ReactElement {
  const { t } = useWords();
  const userId = session.use(({ user }) => user?.id ?? null);
  const stored = drafts.use();
  const { data, dataUpdatedAt, error, isFetching, isLoading, refetch } = query;
  const canyons = useMemo(
    () => ownCanyons(data?.canyons ?? [], Object.values(stored), userId),
    [data, stored, userId],
  );
  const [removing, setRemoving] = useState<Contribution | null>(null);
  const retry = { error, retrying: isFetching, onRetry: refetch };

  if (canyons.length === 0) {
    if (error) return <Failed {...retry} />;
    if (isLoading) return <Loading />;
    return (
      <Empty
        icon={mdiNotebookEditOutline}
        title={t("contributions.empty")}
        body={t("contributions.emptyBody")}
      />
    );
  }
  return (
    <>
      {error && <StaleNotice {...retry} updatedAt={data ? dataUpdatedAt : null} />}
      <List
        data={canyons}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OwnCanyonCard canyon={item} onDelete={() => setRemoving(item)} />}
        contentContainerStyle={[readingColumn, styles.list]}
      />
      {removing && (
        <ConfirmRemoval
          what={!removing.unlisted ? "canyon" : removing.status ? "changes" : "draft"}
          canyonId={removing.id}
          name={removing.name}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { padding: 16, gap: 12 }, add: { flex: 1 } });
