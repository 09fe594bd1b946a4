import type { Canyon } from "@canyon-topo/core";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { describeFailure } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Sheet } from "@/ui/Sheet";
import { TopTabs } from "@/ui/TopTabs";
import { useIsWide } from "@/ui/useIsWide";
import { ChecklistButton, LiveTaskList } from "./Checklist";
import { DetailsSection } from "./details/DetailsSection";
import { SECTIONS, type Section, type Target } from "./draft/checklist";
import { useDraft, useEditor } from "./draft/useDraft";
import { EditorMenu } from "./EditorMenu";
import { FactsSection } from "./facts/FactsSection";
import { ObstaclesSection } from "./obstacles/ObstaclesSection";
import { formStyles } from "./Panes";
import { PlacesSection } from "./places/PlacesSection";
import { type Sending, useSending } from "./sending/useSending";
import { TracksSection } from "./tracks/TracksSection";

type WorkspaceProps = Pick<Canyon, "moderationReason"> & { lostTrack?: boolean };

/** An open draft: its sections, and the buttons that send it. */
export function Workspace({ moderationReason, lostTrack }: WorkspaceProps): ReactElement {
  const { t } = useWords();
  const editor = useEditor();
  const [section, setSection] = useState<Section>(editor.draft().cutting ? "tracks" : "facts");
  const [obstacleId, setObstacleId] = useState<string | null>(null);
  const [showsChecklist, setShowsChecklist] = useState(false);
  const keepFailure = useStore(editor.store, (state) => state.keepFailure);

  function goTo(target: Target): void {
    setShowsChecklist(false);
    setSection(target.section);
    setObstacleId(target.obstacleId ?? null);
  }

  const { send, sending, dialog } = useSending(goTo);
  return (
    <Frame
      moderationReason={moderationReason}
      send={send}
      sending={sending}
      onChecklist={() => setShowsChecklist(true)}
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
          text={`${describeFailure(keepFailure.error)}\n${t("editor.notKeptAdvice")}`}
          action={<Button mode="text" label={t("common.retry")} onPress={editor.keep} />}
        />
      )}
      {moderationReason !== null && <Notice band title={t("editor.held")} text={moderationReason} />}
      {lostTrack && <Notice band text={t("editor.lostTrack")} />}
      {section === "facts" && <FactsSection onTask={goTo} />}
      {section === "tracks" && <TracksSection />}
      {section === "places" && <PlacesSection />}
      {section === "obstacles" && <ObstaclesSection selectedId={obstacleId} onSelect={setObstacleId} />}
      {section === "details" && <DetailsSection />}
      {showsChecklist && (
        <Sheet title={t("editor.todo.title")} onClose={() => setShowsChecklist(false)}>
          <LiveTaskList onTask={goTo} />
        </Sheet>
      )}
      {dialog}
    </Frame>
  );
}

type FrameProps = Omit<Sending, "dialog"> &
  Pick<Canyon, "moderationReason"> & { onChecklist(): void; children: ReactNode };

/** Apart from the sections, so that typing the name draws the header again and not the form. */
function Frame({ send, sending, moderationReason, onChecklist, children }: FrameProps): ReactElement {
  const { t } = useWords();
  const name = useDraft(({ content }) => content.name.trim());
  const status = useDraft(({ base }) => base?.status);
  const state = useStore(useEditor().store, ({ draft, keepFailure, isKeepingTracks }) => {
    if (keepFailure) return "notKept";
    if (isKeepingTracks) return "keeping";
    return draft.unsent ? "kept" : (draft.base?.status ?? "blank");
  });
  const isPublished = status === "published";
  // Only a moderator can publish it again, and saving it is what asks them to.
  const isHeld = moderationReason !== null && !isPublished;
  const goal = isHeld ? "save" : "publish";
  const footer = (
    <Row style={[styles.buttons, useIsWide() && styles.wideButtons]}>
      {/* A published canyon has no draft on the server: saving one would take it out of the guide. */}
      {!isPublished && !isHeld && (
        <Button
          label={t("editor.saveDraft")}
          busy={sending === "save"}
          onPress={() => send("save")}
          style={formStyles.field}
        />
      )}
      <Button
        mode="filled"
        label={t(isHeld ? "editor.saveForReview" : isPublished ? "editor.publishChanges" : "editor.publish")}
        busy={sending === goal}
        onPress={() => send(goal)}
        style={formStyles.field}
      />
    </Row>
  );
  return (
    <Screen
      wide
      title={name || t(status ? "editor.title" : "editor.newTitle")}
      subtitle={t(`editor.state.${state}`)}
      footer={footer}
      actions={
        <>
          <ChecklistButton onPress={onChecklist} />
          <EditorMenu onUnpublish={() => send("unpublish")} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1 },
  wideButtons: { maxWidth: 420, marginLeft: "auto" },
});
