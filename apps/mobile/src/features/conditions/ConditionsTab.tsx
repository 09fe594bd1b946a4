import type { Canyon, Report } from "@canyon-topo/core";
import { mdiArrowUp, mdiWaves } from "@mdi/js";
import { type ReactElement, useEffect, useRef } from "react";
import { type FlatList, StyleSheet, View } from "react-native";
import { isTemporary } from "@/api/failure";
import { useBlockedIds } from "@/features/account/blocks";
import { PendingCard } from "@/features/outbox/PendingCard";
import { usePending } from "@/features/outbox/usePending";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { List } from "@/ui/List";
import { Muted, pageContent, Row } from "@/ui/layout";
import { Empty, Failed, Loading } from "@/ui/states";
import { ReportCard } from "./ReportCard";
import { useNewReports } from "./useNewReports";
import { useOlderReports } from "./useOlderReports";
import { type ReportsView, useConditions, useReports } from "./useReports";
import { Warnings } from "./Warnings";

export function ConditionsTab({ canyon }: { canyon: Canyon }): ReactElement {
  const { t } = useWords();
  const view = useReports(canyon);
  const conditions = useConditions(canyon, view);
  const news = useNewReports(canyon.id, view);
  const older = useOlderReports(canyon.id, view.copy?.next);
  const pending = usePending(canyon.id);
  const list = useRef<FlatList<Report>>(null);
  const reports = [
    ...new Map([...view.reports, ...older.reports].map((each) => [each.id, each])).values(),
  ].filter(({ id }) => !pending.some((item) => item.id === id));

  // "No reports yet" would contradict any of these.
  const hasOther = pending.length > 0 || news.count > 0 || Boolean(view.copy?.underReview.length);

  // Someone who writes after reading far down comes back to their own report.
  const newestPendingId = pending[0]?.id;
  useEffect(() => {
    if (newestPendingId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestPendingId]);
  const showNews = async (): Promise<void> => {
    await news.show();
    list.current?.scrollToOffset({ offset: 0 });
  };
  return (
    <>
      <View role="status" style={styles.banner}>
        {news.count > 0 && (
          <Button
            mode="filled"
            icon={mdiArrowUp}
            label={t("conditions.newReports", { count: news.count })}
            onPress={showNews}
            style={styles.bannerButton}
          />
        )}
      </View>
      <List
        ref={list}
        data={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReportCard
            report={{ ...item, canyonName: canyon.name }}
            obstacles={canyon.obstacles}
            isNew={news.markedIds.has(item.id)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <LastChecked view={view} />
            <Warnings conditions={conditions} view={view} beside={reports[0]} />
            {pending.map((item) => (
              <PendingCard key={item.id} item={item} obstacles={canyon.obstacles} />
            ))}
          </View>
        }
        ListEmptyComponent={!hasOther || !view.copy ? <NoReports canyon={canyon} view={view} /> : null}
        ListFooterComponent={older.more}
        contentContainerStyle={[pageContent, styles.content]}
      />
    </>
  );
}

function LastChecked({
  view: { copy, error, refreshing, refresh },
}: {
  view: ReportsView;
}): ReactElement | null {
  const { t, dates } = useWords();
  if (!copy) return null;
  return (
    <Row style={styles.checked}>
      <Muted small>
        {t("conditions.lastChecked", { time: dates.moment(copy.checkedAt) })}
        {error ? `\n${t("conditions.notRefreshed")}` : null}
      </Muted>
      <Button
        mode="text"
        label={t(error ? "common.retry" : "conditions.refresh")}
        busy={refreshing}
        onPress={refresh}
      />
    </Row>
  );
}

function NoReports({ canyon, view }: { canyon: Canyon; view: ReportsView }): ReactElement {
  const { t } = useWords();
  const { copy, error, refreshing, refresh } = view;
  const blockedIds = useBlockedIds();
  if (copy) {
    const hasBlocked = copy.reports.some(({ authorId }) => blockedIds.has(authorId));
    return (
      <Empty
        icon={mdiWaves}
        title={t(hasBlocked ? "conditions.onlyBlocked" : "conditions.none")}
        body={t("conditions.empty")}
      />
    );
  }
  if (canyon.status !== "published" || (error && !isTemporary(error))) {
    return <Empty icon={mdiWaves} title={t("conditions.notPublished")} />;
  }
  if (!error || copy === undefined) return <Loading />;
  return <Failed error={error} body={t("conditions.notOnDevice")} retrying={refreshing} onRetry={refresh} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 0 },
  header: { gap: 12 },
  checked: { justifyContent: "space-between", flexWrap: "nowrap", marginRight: -12, marginBottom: -12 },
  banner: { alignItems: "center" },
  bannerButton: { marginTop: 8 },
});
