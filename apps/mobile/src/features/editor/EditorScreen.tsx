import { idSchema, mayEdit } from "@canyon-topo/core";
import { mdiLockOutline } from "@mdi/js";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { isGone } from "@/api/failure";
import { session } from "@/api/session";
import { requireSignIn } from "@/features/account/requireSignIn";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Empty, Failed, Loading } from "@/ui/states";
import { isWrittenBy } from "./draft/drafts";
import { EditorContext } from "./draft/useDraft";
import { useOpenDraft } from "./draft/useOpenDraft";
import { Workspace } from "./Workspace";

export function EditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; new?: string }>();
  const id = idSchema.safeParse(params.id).data;
  return id ? <Opening key={id} id={id} isNew={params.new === "1"} /> : <Redirect href="/contributions" />;
}

function Opening({ id, isNew }: { id: string; isNew: boolean }): ReactElement {
  const { t } = useWords();
  // Someone whose session has expired is still the writer of their drafts.
  const { user, token } = session.use();
  const userId = user?.id ?? null;
  const { editor, canyon, lostTrack, error, retrying, retry } = useOpenDraft(id, userId, isNew);

  const frame = (body: ReactNode): ReactElement => <Screen title={t("editor.title")}>{body}</Screen>;
  const locked = (reason: "notYours" | "othersDraft" | "notFound"): ReactElement =>
    frame(
      <Empty icon={mdiLockOutline} title={t(`editor.locked.${reason}`)}>
        {!token && <Button mode="filled" label={t("editor.locked.signIn")} onPress={requireSignIn} />}
      </Empty>,
    );
  if (!editor) {
    if (isGone(error)) return locked("notFound");
    return frame(error ? <Failed error={error} retrying={retrying} onRetry={retry} /> : <Loading />);
  }
  if (!isWrittenBy(editor.draft(), userId)) return locked("othersDraft");
  if (canyon && !editor.draft().unsent && !mayEdit(canyon, user)) return locked("notYours");
  return (
    <EditorContext value={editor}>
      <Workspace moderationReason={canyon?.moderationReason ?? null} lostTrack={lostTrack} />
    </EditorContext>
  );
}
