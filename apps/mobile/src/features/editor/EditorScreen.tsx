import { type Canyon, idSchema, mayEdit } from "@canyon-topo/core";
import { mdiLockOutline } from "@mdi/js";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { describeFailure, isGone } from "@/api/failure";
import { session } from "@/api/session";
import { requireSignIn } from "@/features/account/requireSignIn";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Sheet } from "@/ui/Sheet";
import { Empty, Failed, Loading } from "@/ui/states";
import { TopTabs } from "@/ui/TopTabs";
import { ChecklistButton, LiveTaskList } from "./Checklist";
import { DetailsSection } from "./details/DetailsSection";
import { SECTIONS, type Section, type Target } from "./draft/checklist";
import { isWrittenBy } from "./draft/drafts";
import { EditorContext, useDraft, useEditor } from "./draft/useDraft";
import { useOpenDraft } from "./draft/useOpenDraft";
import { EditorMenu } from "./EditorMenu";
import { FactsSection } from "./facts/FactsSection";
import { ObstaclesSection } from "./obstacles/ObstaclesSection";
import { PlacesSection } from "./places/PlacesSection";
import { useSending } from "./sending/useSending";
import type { Cutting } from "./tracks/CutControls";
import { TracksSection } from "./tracks/TracksSection";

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

type WorkspaceProps = Pick<Canyon, "moderationReason"> & { lostTrack?: boolean };

function Workspace({ moderationReason, lostTrack }: WorkspaceProps): ReactElement {
  const { t } = useWords();
  const editor = useEditor();
  const [section, setSection] = useState<Section>("facts");
  const [obstacleId, setObstacleId] = useState<string | null>(null);
  const [cutting, setCutting] = useState<Cutting | null>(null);
  const [showsChecklist, setShowsChecklist] = useState(false);
  const keepFailure = useStore(editor.store, (state) => state.keepFailure);
  const name = useDraft(({ content }) => content.name.trim());
  const status = useDraft(({ base }) => base?.status);
  const unsent = useDraft((draft) => draft.unsent);

  function goTo(target: Target): void {
    setShowsChecklist(false);
    setSection(target.section);
    setObstacleId(target.obstacleId ?? null);
  }

  const { send, sending, dialog } = useSending(goTo, cutting !== null);
  const isPublished = status === "published";
  const grow = { flexGrow: 1, flexBasis: 140, maxWidth: 320 };
  const footer = (
    <>
      {!isPublished && (
        <Button
          label={t("editor.saveDraft")}
          busy={sending === "save"}
          onPress={() => send("save")}
          style={[grow, { marginLeft: "auto" }]}
        />
      )}
      <Button
        mode="filled"
        label={t(isPublished ? "editor.publishChanges" : "editor.publish")}
        busy={sending === "publish"}
        onPress={() => send("publish")}
        style={[grow, isPublished && { marginLeft: "auto", maxWidth: 480 }]}
      />
    </>
  );
  const state = unsent
    ? t(keepFailure ? "editor.state.notKept" : "editor.state.kept")
    : status && t(`editor.state.${status}`);
  return (
    <Screen
      wide
      title={name || t(status ? "editor.title" : "editor.newTitle")}
      subtitle={state ?? t("editor.state.blank")}
      footer={footer}
      actions={
        <>
          <ChecklistButton onPress={() => setShowsChecklist(true)} />
          <EditorMenu onUnpublish={() => send("unpublish")} />
        </>
      }
    >
      <TopTabs
        tabs={SECTIONS}
        current={section}
        name={(tab) => t(`editor.section.${tab}`)}
        onChange={(tab) => goTo({ section: tab })}
      />
      {keepFailure && (
        <Notice
          band
          tone="danger"
          title={t("editor.notKept")}
          text={describeFailure(keepFailure.error)}
          action={<Button mode="text" label={t("common.retry")} onPress={editor.keep} />}
        />
      )}
      {moderationReason !== null && <Notice band title={t("editor.held")} text={moderationReason} />}
      {lostTrack && <Notice band text={t("editor.lostTrack")} />}
      {section === "facts" && <FactsSection onTask={goTo} />}
      {section === "tracks" && <TracksSection cutting={cutting} setCutting={setCutting} />}
      {section === "places" && <PlacesSection />}
      {section === "obstacles" && <ObstaclesSection selectedId={obstacleId} onSelect={setObstacleId} />}
      {section === "details" && <DetailsSection />}
      {showsChecklist && (
        <Sheet title={t("editor.todo.title")} onClose={() => setShowsChecklist(false)}>
          <LiveTaskList onTask={goTo} />
        </Sheet>
      )}
      {dialog}
    </Screen>
  );
}
