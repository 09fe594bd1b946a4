import type { Obstacle } from "@canyon-topo/core";
import { mdiAlert, mdiClockOutline } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { describeFailure } from "@/api/failure";
import { session, useUser } from "@/api/session";
import { openReportForm } from "@/features/conditions/openReportForm";
import { ReportBody } from "@/features/conditions/ReportBody";
import { useWords, type Words } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Card, Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Confirm } from "@/ui/Sheet";
import { useTheme } from "@/ui/theme";
import { sendNow, useSendFailures } from "./courier";
import { amend, discard, type Outgoing } from "./outbox";
import { signInToSend } from "./signInToSend";

type Wait = { text: string; action?: { label: string; run(): unknown } };

/** Why it has not gone yet, and what the person can do about it. */
function useWait({ id, author, rejection, revision }: Outgoing, { t }: Words): Wait {
  const user = useUser();
  const failure = useSendFailures((failures) => failures[revision]);
  if (!author) {
    const label = user ? t("outbox.sendAs", { nickname: user.nickname }) : t("outbox.signIn");
    return {
      text: t(user ? "outbox.waits.unsigned" : "outbox.waits.signIn"),
      action: { label, run: () => signInToSend([id]) },
    };
  }
  if (author.id !== user?.id) {
    const action = user ? undefined : { label: t("outbox.signIn"), run: () => signInToSend([]) };
    return { text: rejection ?? t("outbox.waits.author", { nickname: author.nickname }), action };
  }
  if (rejection !== null) {
    return {
      text: rejection,
      action: { label: t("common.retry"), run: () => amend(id, { rejection: null }) },
    };
  }
  if (!failure) return { text: t("outbox.waits.sending") };
  const text = t("outbox.waits.network", { reason: describeFailure(failure) });
  return { text, action: { label: t("outbox.sendNow"), run: sendNow } };
}

type Props = { item: Outgoing; obstacles?: readonly Obstacle[]; away?: boolean };

export function PendingCard({ item, obstacles, away }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { palette } = useTheme();
  const { id, canyonId, canyonName, author, rejection } = item;
  const { text, action } = useWait(item, words);
  const mayEdit = session.use(({ user }) => !author || author.id === user?.id);
  const [isDiscarding, setDiscarding] = useState(false);
  const [isActing, setActing] = useState(false);
  const kind = item.onServer === "yes" ? "change" : "report";
  const act = async (): Promise<void> => {
    setActing(true);
    await attempt(() => action?.run());
    setActing(false);
  };
  return (
    <Card style={[styles.card, { borderColor: palette.outline }]}>
      <Notice
        tone={rejection === null ? "caution" : "danger"}
        icon={rejection === null ? mdiClockOutline : mdiAlert}
        title={rejection === null ? t(`outbox.pending.${kind}`) : t("outbox.refused")}
        text={text}
      />
      <ReportBody
        observation={item.observation}
        heading={away ? canyonName : (author?.nickname ?? t("outbox.noAuthor"))}
        photos={item.photos}
        obstacles={obstacles}
      />
      <Row style={styles.actions}>
        <Button mode="text" danger label={t("outbox.discard.action")} onPress={() => setDiscarding(true)} />
        {mayEdit && (
          <Button mode="text" label={t("common.edit")} onPress={() => openReportForm(canyonId, id)} />
        )}
        {action && <Button mode="tonal" label={action.label} busy={isActing} onPress={act} />}
      </Row>
      {isDiscarding && (
        <Confirm
          title={t(`outbox.discard.${kind}.title`)}
          body={t(`outbox.discard.${kind}.body`)}
          action={t("outbox.discard.action")}
          onConfirm={() => attempt(() => discard(id))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderStyle: "dashed" },
  actions: { justifyContent: "flex-end", columnGap: 0, rowGap: 4, marginBottom: -4 },
});
