import { bboxAround } from "@canyon-topo/core";
import type { GpxTrack } from "@canyon-topo/core/gpx";
import {
  cleanRecording,
  proposeCuts,
  splitRecording,
  waypointEnds,
  waypointPois,
} from "@canyon-topo/core/recording";
import { useMemo } from "react";
import { useWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { Button } from "@/ui/Button";
import { draftTrack, identified, withLeg } from "../draft/content";
import { type Content, type Cutting, type Draft, SUGGESTIONS } from "../draft/format";
import { useDraft, useEditor } from "../draft/useDraft";
import { formStyles } from "../Panes";
import type { MapJob } from "../places/MapPanes";
import { CutControls, SUGGESTED } from "./CutControls";

export function beginCutting(track: GpxTrack, content: Content): Cutting {
  const recording = cleanRecording(track);
  const marked = waypointEnds(track);
  return {
    file: newId(),
    recording,
    ...proposeCuts(recording, { start: content.start ?? marked.start, end: content.end ?? marked.end }),
    // What the author typed is replaced only when they ask.
    taken: SUGGESTIONS.filter((group) => SUGGESTED[group].every((field) => content[field] === null)),
    waypoints: waypointPois(track.waypoints).map(identified),
    takenWaypoints: [],
  };
}

/** Cutting a recording of the whole day into its legs. The canyon changes only when the author accepts. */
export function useRecordingJob(setTracks: (tracks: Draft["tracks"]) => void): MapJob | null {
  const { t } = useWords();
  const editor = useEditor();
  const cutting = useDraft((draft) => draft.cutting);
  const setCutting = (changed: Cutting | null): void => editor.edit({ cutting: changed });
  const { recording, cuts } = cutting ?? {};
  const frame = useMemo(() => recording && bboxAround(recording.points, 100), [recording]);
  const outing = useMemo(() => recording && cuts && splitRecording(recording, cuts), [recording, cuts]);
  if (!cutting || !outing) return null;

  const accept = (): void => {
    const { content, tracks } = editor.draft();
    const values = { ...outing, ...outing.places };
    const fields = cutting.taken
      .flatMap((group) => SUGGESTED[group])
      .filter((field) => values[field] !== null);
    editor.set({
      ...Object.fromEntries(fields.map((field) => [field, values[field]])),
      pois: [...content.pois, ...cutting.waypoints.filter(({ id }) => cutting.takenWaypoints.includes(id))],
    });
    setTracks(outing.tracks.reduce((all, track) => withLeg(all, track.segment, draftTrack(track)), tracks));
    setCutting(null);
  };

  return {
    frame,
    isTall: true,
    tracks: outing.tracks,
    marks: (["start", "end"] as const).map((place) => ({
      position: outing.places[place],
      kind: "cut",
      label: t(`canyon.place.${place}`),
    })),
    controls: (
      <CutControls
        cutting={cutting}
        outing={outing}
        onChange={(changes) => setCutting({ ...cutting, ...changes })}
      />
    ),
    actions: (
      <>
        <Button mode="text" label={t("common.cancel")} onPress={() => setCutting(null)} />
        <Button mode="filled" label={t("editor.day.accept")} onPress={accept} style={formStyles.field} />
      </>
    ),
  };
}
