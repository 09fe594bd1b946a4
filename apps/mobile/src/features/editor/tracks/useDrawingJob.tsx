import { type LatLng, MIN_TRACK_POINTS, type Segment, type TrackLine, trackLengthM } from "@canyon-topo/core";
import { mdiUndo } from "@mdi/js";
import { useMemo } from "react";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Heading, Muted } from "@/ui/layout";
import { useDraft, useEditor } from "../draft/useDraft";
import { formStyles } from "../Panes";
import type { MapJob } from "../places/MapPanes";
import { roundedPosition } from "../places/PositionField";

/** Drawing a leg tap by tap, for gorges where GPS fails. The line so far is kept in the draft. */
export function useDrawingJob(onDrawn: (segment: Segment, line: TrackLine) => void): MapJob | null {
  const { t, measures } = useWords();
  const editor = useEditor();
  const drawing = useDraft((draft) => draft.drawing);
  const others = useDraft((draft) => draft.tracks);
  const shown = useMemo(() => {
    if (!drawing) return null;
    const line = drawing.points.length >= MIN_TRACK_POINTS ? { ...drawing, breaks: [] } : null;
    return {
      line,
      tracks: [...others.filter(({ segment }) => segment !== drawing.segment), ...(line ? [line] : [])],
      marks: drawing.points.map((position) => ({ position, kind: "vertex" as const })),
    };
  }, [drawing, others]);
  if (!drawing || !shown) return null;

  const { segment, points } = drawing;
  const { line, tracks, marks } = shown;
  const draw = (drawn: LatLng[]): void => editor.edit({ drawing: { segment, points: drawn } });
  const close = (): void => editor.edit({ drawing: null });
  return {
    tracks,
    marks,
    onPress: (position) => draw([...(editor.draft().drawing?.points ?? []), roundedPosition(position)]),
    controls: (
      <>
        <Heading>{`${t(`editor.tracks.leg.${segment}`)} · ${measures.distance(line ? trackLengthM(line) : 0)}`}</Heading>
        <Muted>{t("editor.tracks.drawHelp")}</Muted>
      </>
    ),
    actions: (
      <>
        <Button mode="text" label={t("common.cancel")} onPress={close} />
        <Button
          icon={mdiUndo}
          label={t("editor.tracks.lastPoint")}
          disabled={points.length === 0}
          onPress={() => draw(points.slice(0, -1))}
        />
        <Button
          mode="tonal"
          label={t("editor.done")}
          disabled={!line}
          style={formStyles.shortField}
          onPress={() => {
            if (line) onDrawn(segment, line);
            close();
          }}
        />
      </>
    ),
  };
}
