import { mdiWaves } from "@mdi/js";
import type { ReactElement } from "react";
import { ReportCard } from "@/features/conditions/ReportCard";
import { outbox } from "@/features/outbox/outbox";
import { PendingCard } from "@/features/outbox/PendingCard";
import { usePending } from "@/features/outbox/usePending";
import { useWords } from "@/i18n/words";
import { List } from "@/ui/List";
import { pageContent } from "@/ui/layout";
import { StaleNotice } from "@/ui/Notice";
import { Empty, Failed, Loading } from "@/ui/states";
import type { ContributionsQuery } from "./useContributions";

/** What waits on this device, then the person's reports on the server, hidden ones too. */
export function OwnReports({ query }: { query: ContributionsQuery }): ReactElement {
  const { t } = useWords();
  const waiting = outbox.use();
  const { data, dataUpdatedAt, error, isFetching, isLoading, refetch } = query;
  const entries = [...usePending(), ...(data?.reports ?? []).filter(({ id }) => !waiting[id])];
  const retry = { error, retrying: isFetching, onRetry: refetch };

  if (entries.length === 0) {
    if (error) return <Failed {...retry} />;
    if (isLoading) return <Loading />;
    return (
      <Empty icon={mdiWaves} title={t("contributions.noReports")} body={t("contributions.noReportsBody")} />
    );
  }
  return (
    <>
      {error && <StaleNotice {...retry} updatedAt={data ? dataUpdatedAt : null} />}
      <List
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          "revision" in item ? <PendingCard away item={item} /> : <ReportCard away report={item} />
        }
        contentContainerStyle={pageContent}
      />
    </>
  );
}
