import { doneReplySchema } from "@canyon-topo/core";
import {
  mdiAccountCancelOutline,
  mdiDeleteOutline,
  mdiFileDocumentOutline,
  mdiShieldAccountOutline,
  mdiTrayArrowDown,
} from "@mdi/js";
import { router } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { request } from "@/api/request";
import { useUser } from "@/api/session";
import { useWords } from "@/i18n/words";
import { shareFile } from "@/platform/shareFile";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { Card, Muted, Row } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { refreshBlocks, setBlocked, useBlocked } from "./blocks";
import { DeleteAccountSheet } from "./DeleteAccountSheet";

async function exportData(): Promise<void> {
  // Loose, so that the file holds all that the server sent.
  const data = await request("/me/export", doneReplySchema.loose());
  const content = JSON.stringify(data, null, 1);
  await shareFile({
    name: "canyon-topo-data.json",
    mimeType: "application/json",
    uti: "public.json",
    content,
  });
}

/** The terms, the privacy page, and what a person can do about their own data. */
export function PrivacyCard(): ReactElement {
  const { t } = useWords();
  const user = useUser();
  const [sheet, setSheet] = useState<"blocked" | "deletion" | null>(null);
  const close = (): void => setSheet(null);
  // The next person to sign in must not find "Delete my account" open.
  if (!user && sheet) close();
  return (
    <Card title={t("privacy.title")}>
      <View>
        <ListItem
          icon={mdiFileDocumentOutline}
          title={t("legal.terms.title")}
          onPress={() => router.push("/legal/terms")}
        />
        <ListItem
          icon={mdiShieldAccountOutline}
          title={t("legal.privacy.title")}
          onPress={() => router.push("/legal/privacy")}
        />
        {user && (
          <>
            <ListItem
              icon={mdiAccountCancelOutline}
              title={t("privacy.block.list")}
              onPress={() => setSheet("blocked")}
            />
            <ListItem
              icon={mdiTrayArrowDown}
              title={t("privacy.export")}
              onPress={() => attempt(exportData)}
            />
            <ListItem
              danger
              icon={mdiDeleteOutline}
              title={t("privacy.deletion.title")}
              onPress={() => setSheet("deletion")}
            />
          </>
        )}
      </View>
      {user && sheet === "blocked" && <BlockedSheet onClose={close} />}
      {user && sheet === "deletion" && <DeleteAccountSheet user={user} onClose={close} />}
    </Card>
  );
}

function BlockedSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useWords();
  const blocked = useBlocked();
  useEffect(refreshBlocks, []);
  return (
    <Sheet title={t("privacy.block.list")} onClose={onClose}>
      {blocked.length === 0 && <Muted>{t("privacy.block.nobody")}</Muted>}
      {blocked.map((person) => (
        <Row key={person.id} style={styles.person}>
          <Text variant="bodyLarge">{person.nickname}</Text>
          <Button
            label={t("privacy.block.undo")}
            description={`${t("privacy.block.undo")} ${person.nickname}`}
            onPress={() => attempt(() => setBlocked(person, false))}
          />
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ person: { justifyContent: "space-between" } });
