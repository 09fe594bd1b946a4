import {
  type ActionRecord,
  actionListSchema,
  QUEUE_VIEWS,
  type QueueItem,
  queueSchema,
} from "@canyon-topo/core";
import { mdiShieldCheckOutline, mdiShieldLockOutline } from "@mdi/js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { request } from "@/api/request";
import { useUser } from "@/api/session";
import { requireSignIn } from "@/features/account/requireSignIn";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { List } from "@/ui/List";
import { Card, pageContent } from "@/ui/layout";
import { StaleNotice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Empty, Failed, Loading } from "@/ui/states";
import { Text } from "@/ui/Text";
import { TopTabs } from "@/ui/TopTabs";
import { describeAction, QueueCard } from "./QueueCard";

const TABS = [...QUEUE_VIEWS, "log"] as const;
type Tab = (typeof TABS)[number];
type Entry = QueueItem | ActionRecord;

async function fetchPage(tab: Tab, cursor: string | null): Promise<{ items: Entry[]; next: string | null }> {
  if (tab !== "log") return request("/moderation/queue", queueSchema, { query: { view: tab, cursor } });
  const { actions, next } = await request("/moderation/actions", actionListSchema, { query: { cursor } });
  return { items: actions, next };
}

export function QueueScreen(): ReactElement {
  const { t } = useWords();
  const user = useUser();
  const [tab, setTab] = useState<Tab>("waiting");
  return (
    <Screen title={t("moderation.queue")}>
      {user?.role === "moderator" ? (
        <>
          <TopTabs<Tab>
            tabs={TABS}
            current={tab}
            name={(name) => t(`moderation.tabs.${name}`)}
            onChange={setTab}
          />
          <Entries key={tab} tab={tab} />
        </>
      ) : (
        <Empty icon={mdiShieldLockOutline} title={t("moderation.moderatorsOnly")}>
          {!user && <Button mode="filled" label={t("account.signIn")} onPress={requireSignIn} />}
        </Empty>
      )}
    </Screen>
  );
}

function Entries({ tab }: { tab: Tab }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { data, dataUpdatedAt, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ["moderation", tab],
    queryFn: ({ pageParam }) => fetchPage(tab, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
  });
  if (!data) return error ? <Failed error={error} retrying={isFetching} onRetry={refetch} /> : <Loading />;
  return (
    <>
      {error && (
        <StaleNotice error={error} updatedAt={dataUpdatedAt} retrying={isFetching} onRetry={refetch} />
      )}
      <List
        data={data.pages.flatMap(({ items }) => items)}
        keyExtractor={(entry, index) =>
          "action" in entry ? String(index) : entry.targetType + entry.targetId
        }
        renderItem={({ item }) =>
          "action" in item ? (
            <Card
              title={[t(`moderation.target.${item.targetType}`), item.targetName].filter(Boolean).join(" · ")}
            >
              <Text variant="bodyMedium">{describeAction(item, words)}</Text>
            </Card>
          ) : (
            <QueueCard item={item} />
          )
        }
        ListEmptyComponent={<Empty icon={mdiShieldCheckOutline} title={t(`moderation.empty.${tab}`)} />}
        ListFooterComponent={
          hasNextPage ? (
            <Button label={t("moderation.more")} busy={isFetching} onPress={fetchNextPage} />
          ) : null
        }
        contentContainerStyle={[pageContent, { flexGrow: 1 }]}
      />
    </>
  );
}
