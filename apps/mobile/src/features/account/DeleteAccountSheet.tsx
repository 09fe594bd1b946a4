import { doneReplySchema, type User } from "@canyon-topo/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { describeFailure } from "@/api/failure";
import { request } from "@/api/request";
import { syncCatalogue } from "@/features/catalogue/catalogue";
import { removeReportDraftsOf } from "@/features/conditions/form/reportDrafts";
import { discardDraft, drafts } from "@/features/editor/draft/drafts";
import { outbox } from "@/features/outbox/outbox";
import { useWords } from "@/i18n/words";
import { toast } from "@/platform/toast";
import { Button } from "@/ui/Button";
import { Choices } from "@/ui/Chip";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { FieldError } from "@/ui/TextField";
import { signOut } from "./account";

const FATES = ["keep", "delete"] as const;

export function DeleteAccountSheet({ user, onClose }: { user: User; onClose(): void }): ReactElement {
  const { t } = useWords();
  const [canyons, setCanyons] = useState<(typeof FATES)[number]>("keep");
  const deletion = useMutation({
    async mutationFn() {
      await request("/me", doneReplySchema, { method: "DELETE", query: { canyons } });
      // Nobody can ever sign in as their author again.
      for (const { id, author } of Object.values(outbox.read()))
        if (author?.id === user.id) outbox.remove(id);
      for (const draft of Object.values(drafts.read()))
        if (draft.ownerId === user.id) await discardDraft(draft);
      removeReportDraftsOf(user.id);
      await signOut();
      toast(t("privacy.deletion.done"));
      void syncCatalogue();
    },
  });
  const footer = (
    <>
      <Button mode="text" label={t("common.cancel")} onPress={onClose} />
      <Button
        mode="filled"
        danger
        label={t("privacy.deletion.confirm")}
        busy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
  return (
    <Sheet title={t("privacy.deletion.title")} onClose={onClose} footer={footer}>
      <Text variant="bodyLarge">{t("privacy.deletion.body")}</Text>
      <Choices
        label={t("privacy.deletion.canyons")}
        options={FATES}
        name={(fate) => t(`privacy.deletion.${fate}`)}
        value={canyons}
        onPress={setCanyons}
        help={t(`privacy.deletion.${canyons}Help`)}
      />
      {deletion.error && <FieldError>{describeFailure(deletion.error)}</FieldError>}
    </Sheet>
  );
}
