import type { User } from "@canyon-topo/core";
import { mdiLogout, mdiNotebookOutline, mdiPencilOutline, mdiPlus, mdiShieldCheckOutline } from "@mdi/js";
import { router, useFocusEffect } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { session, useUser } from "@/api/session";
import { usePending } from "@/features/outbox/usePending";
import { useWords } from "@/i18n/words";
import { useUnreadable } from "@/storage/unreadable";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { Card, Muted, Page } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Sheet } from "@/ui/Sheet";
import { Tag } from "@/ui/Tag";
import { refreshUser, signOut } from "./account";
import { addCanyon } from "./addCanyon";
import { BanNotice } from "./BanNotice";
import { NicknameForm } from "./NicknameForm";
import { PrivacyCard } from "./PrivacyCard";
import { requireSignIn } from "./requireSignIn";
import { SettingsCard } from "./SettingsCard";

export function YouScreen(): ReactElement {
  const { t } = useWords();
  const user = useUser();
  const hasUnreadable = useUnreadable(({ keys }) => keys.size > 0);
  const unsent = usePending().length;
  useFocusEffect(refreshUser);
  return (
    <Screen main title={t("common.tabs.you")}>
      <Page>
        {hasUnreadable && <Notice text={t("common.unreadable")} />}
        <BanNotice />
        {user ? <AccountCard user={user} /> : <SignedOutCard />}
        <Card title={t("account.contribute")}>
          <View>
            <ListItem icon={mdiPlus} title={t("account.addCanyon")} onPress={addCanyon} />
            <ListItem
              icon={mdiNotebookOutline}
              title={t("account.contributions")}
              detail={unsent > 0 ? t("outbox.count", { count: unsent }) : undefined}
              onPress={() => router.push(unsent > 0 ? "/contributions?tab=reports" : "/contributions")}
            />
            {user?.role === "moderator" && (
              <ListItem
                icon={mdiShieldCheckOutline}
                title={t("moderation.queue")}
                onPress={() => router.push("/queue")}
              />
            )}
          </View>
        </Card>
        <SettingsCard />
        <PrivacyCard />
      </Page>
    </Screen>
  );
}

function SignedOutCard(): ReactElement {
  const { t } = useWords();
  const hasExpired = session.use(({ user }) => user !== null);
  return (
    <Card title={t(hasExpired ? "account.expired" : "account.signedOut")}>
      <Muted>{t("account.whySignIn")}</Muted>
      <Button mode="filled" label={t("account.signIn")} onPress={requireSignIn} />
    </Card>
  );
}

function AccountCard({ user }: { user: User }): ReactElement {
  const { t } = useWords();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Card
      title={user.nickname}
      aside={user.role === "moderator" && <Tag tone="water" label={t("account.moderator")} />}
    >
      <View>
        <ListItem
          icon={mdiPencilOutline}
          title={t("account.nickname.change")}
          onPress={() => setRenaming(true)}
        />
        <ListItem icon={mdiLogout} title={t("account.signOut")} onPress={() => attempt(signOut)} />
      </View>
      {isRenaming && (
        <Sheet title={t("account.nickname.change")} onClose={() => setRenaming(false)}>
          <NicknameForm user={user} onDone={() => setRenaming(false)} />
        </Sheet>
      )}
    </Card>
  );
}
