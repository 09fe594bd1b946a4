import { nicknameSchema, type User } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { rename } from "./account";
import { OneFieldForm } from "./OneFieldForm";

export function NicknameForm({ user, onDone }: { user: User; onDone(): void }): ReactElement {
  const { t } = useWords();
  return (
    <OneFieldForm
      label={t("account.nickname.label")}
      help={t("account.nickname.help")}
      initial={user.nicknameChosen ? user.nickname : ""}
      placeholder={user.nickname}
      autoComplete="nickname"
      schema={nicknameSchema}
      action={t("common.save")}
      submit={(nickname) => rename(nickname).then(onDone)}
    />
  );
}
