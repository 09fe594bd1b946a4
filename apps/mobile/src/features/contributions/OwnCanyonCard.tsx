import type { CanyonStatus } from "@canyon-topo/core";
import { mdiCellphone, mdiDeleteOutline, mdiPencilOutline } from "@mdi/js";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "@/i18n/words";
import { Button, IconButton } from "@/ui/Button";
import { Card, Muted, Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Tag } from "@/ui/Tag";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";
import type { Contribution } from "./ownCanyons";

const TONES: Record<CanyonStatus, Tone> = { draft: "neutral", published: "good", unpublished: "danger" };

export function OwnCanyonCard({
  canyon,
  onDelete,
}: {
  canyon: Contribution;
  onDelete(): void;
}): ReactElement {
  const { t, dates } = useWords();
  const { id, region, status, unsent, moderationReason, changedAt } = canyon;
  const name = canyon.name.trim() || t("editor.unnamed");
  return (
    <View role="group" aria-label={name}>
      <Card>
        <View>
          <Text variant="titleMedium">{name}</Text>
          <Muted small>{[region?.trim(), dates.moment(changedAt)].filter(Boolean).join(" · ")}</Muted>
        </View>
        <Row>
          <Tag tone={TONES[status ?? "draft"]} label={t(`canyon.status.${status ?? "draft"}`)} />
          {unsent && (
            <Tag
              tone="caution"
              icon={mdiCellphone}
              label={t(status ? "contributions.unsent" : "contributions.deviceOnly")}
            />
          )}
        </Row>
        {moderationReason !== null && (
          <Notice title={t("editor.held")} text={`${moderationReason}\n${t("editor.heldAdvice")}`} />
        )}
        <Row>
          <Button
            mode="tonal"
            icon={mdiPencilOutline}
            label={t("common.edit")}
            onPress={() => router.push(`/edit/${id}`)}
          />
          {status && (
            <Button
              mode="text"
              label={t("contributions.view")}
              onPress={() => router.push(`/canyon/${id}`)}
            />
          )}
          <IconButton
            icon={mdiDeleteOutline}
            label={t("common.delete")}
            onPress={onDelete}
            style={{ marginLeft: "auto" }}
          />
        </Row>
      </Card>
    </View>
  );
}
