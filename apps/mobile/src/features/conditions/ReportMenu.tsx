import type { PlacedReport } from "@canyon-topo/core";
import {
  mdiAccountAlertOutline,
  mdiAccountCancelOutline,
  mdiDeleteOutline,
  mdiDotsVertical,
  mdiEyeOffOutline,
  mdiFlagOutline,
  mdiPencilOutline,
} from "@mdi/js";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { session } from "@/api/session";
import { BlockQuestion } from "@/features/account/BlockQuestion";
import { requireSignIn } from "@/features/account/requireSignIn";
import { ActionSheet } from "@/features/moderation/ActionSheet";
import { FlagSheet } from "@/features/moderation/FlagSheet";
import { queueDeletion } from "@/features/outbox/outbox";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { IconButton } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { Confirm, Sheet } from "@/ui/Sheet";
import { asWritten } from "./asWritten";
import { openReportForm } from "./openReportForm";

type Step = "menu" | "delete" | "flagReport" | "flagUser" | "block" | "hide";

export function ReportMenu({ report }: { report: PlacedReport }): ReactElement {
  const { t } = useWords();
  // Not `useUser`: someone whose session has expired can still change their own, through the outbox.
  const user = session.use((now) => now.user);
  const [step, setStep] = useState<Step | null>(null);
  const { id, canyonId, authorId, authorNickname: nickname } = report;
  const target = { targetType: "report", targetId: id } as const;
  const close = (): void => setStep(null);
  const goSignedIn = (next: Step) => async (): Promise<void> => {
    close();
    if (await requireSignIn()) setStep(next);
  };
  const edit = (): void => {
    close();
    openReportForm(canyonId, id);
  };
  return (
    <>
      <IconButton
        icon={mdiDotsVertical}
        label={t("conditions.menu.open", { nickname })}
        onPress={() => setStep("menu")}
      />
      {step === "menu" && (
        <Sheet title={t("conditions.menu.title", { nickname })} onClose={close}>
          {user?.id === authorId ? (
            <View>
              {report.hiddenBy !== "canyon_deleted" && (
                <ListItem icon={mdiPencilOutline} title={t("common.edit")} onPress={edit} />
              )}
              <ListItem
                danger
                icon={mdiDeleteOutline}
                title={t("common.delete")}
                onPress={() => setStep("delete")}
              />
            </View>
          ) : (
            <View>
              <ListItem
                icon={mdiFlagOutline}
                title={t("moderation.flag.report")}
                onPress={goSignedIn("flagReport")}
              />
              <ListItem
                icon={mdiAccountAlertOutline}
                title={t("moderation.flag.user", { nickname })}
                onPress={goSignedIn("flagUser")}
              />
              <ListItem
                icon={mdiAccountCancelOutline}
                title={t("privacy.block.action", { nickname })}
                onPress={goSignedIn("block")}
              />
              {user?.role === "moderator" && (
                <ListItem
                  danger
                  icon={mdiEyeOffOutline}
                  title={t("moderation.action.hide")}
                  onPress={goSignedIn("hide")}
                />
              )}
            </View>
          )}
        </Sheet>
      )}
      {step === "delete" && (
        <Confirm
          title={t("conditions.delete.title")}
          body={t("conditions.delete.body")}
          action={t("common.delete")}
          onConfirm={() => attempt(() => queueDeletion(asWritten(report))).then(close)}
          onClose={close}
        />
      )}
      {step === "flagReport" && (
        <FlagSheet target={target} title={t("moderation.flag.report")} canyonId={canyonId} onClose={close} />
      )}
      {step === "flagUser" && (
        <FlagSheet
          target={{ targetType: "user", targetId: authorId }}
          title={t("moderation.flag.user", { nickname })}
          onClose={close}
        />
      )}
      {step === "block" && <BlockQuestion person={{ id: authorId, nickname }} onClose={close} />}
      {step === "hide" && <ActionSheet action="hide" target={target} canyonId={canyonId} onClose={close} />}
    </>
  );
}
