import { bboxAround, SEGMENTS, type Segment, type TrackLine } from "@canyon-topo/core";
import { mdiFileUploadOutline } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Card, Heading, Muted, Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { useIsWide } from "@/ui/useIsWide";
import { draftTrack, withLeg } from "../draft/content";
import type { Draft } from "../draft/format";
import { useEditor } from "../draft/useDraft";
import { formStyles, UndoBand } from "../Panes";
import { type MapJob, MapPanes } from "../places/MapPanes";
import { LegCard, LegSummary, type SetLeg } from "./LegCard";
import { useDrawingJob } from "./useDrawingJob";
import { type GpxFile, type Purpose, useGpxFile } from "./useGpxFile";
import { beginCutting, useRecordingJob } from "./useRecordingJob";

export function TracksSection(): ReactElement {
  const { t } = useWords();
  const editor = useEditor();
  const gpx = useGpxFile();
  const isWide = useIsWide();
  const [replaced, setReplaced] = useState<Draft["tracks"] | null>(null);
  const [preview, setPreview] = useState<MapJob | null>(null);

  function setTracks(tracks: Draft["tracks"]): void {
    const before = editor.draft().tracks;
    setReplaced(before.some((track) => !tracks.includes(track)) ? before : null);
    editor.edit({ tracks });
  }

  const setLeg: SetLeg = (segment, line) =>
    setTracks(withLeg(editor.draft().tracks, segment, line ? draftTrack({ ...line, segment }) : undefined));
  const drawing = useDrawingJob(setLeg);
  const recording = useRecordingJob(setTracks);

  function takeFile(segment: Segment, line: TrackLine): void {
    setLeg(segment, line);
    // A laptop has the map in sight already.
    if (isWide) return;
    setPreview({
      frame: bboxAround(line.points, 100),
      controls: (
        <>
          <Heading>{t(`editor.tracks.leg.${segment}`)}</Heading>
          <LegSummary segment={segment} setLeg={setLeg} />
        </>
      ),
      actions: (
        <Button
          mode="tonal"
          label={t("editor.done")}
          onPress={() => setPreview(null)}
          style={formStyles.fill}
        />
      ),
    });
  }

  function undo(): void {
    if (replaced) editor.edit({ tracks: replaced });
    setReplaced(null);
  }

  const job = recording ?? drawing ?? preview;
  return (
    <>
      <MapPanes job={job}>
        <Card title={t("editor.day.title")}>
          <Muted>{t("editor.day.help")}</Muted>
          <Button
            mode="tonal"
            icon={mdiFileUploadOutline}
            label={t("editor.day.choose")}
            onPress={() =>
              gpx.choose("day", (day) => editor.edit({ cutting: beginCutting(day, editor.draft().content) }))
            }
          />
          <Reading gpx={gpx} purpose="day" />
        </Card>
        {SEGMENTS.map((segment) => (
          <LegCard
            key={segment}
            segment={segment}
            setLeg={setLeg}
            onChooseFile={() => gpx.choose(segment, (line) => takeFile(segment, line))}
          >
            <Reading gpx={gpx} purpose={segment} />
          </LegCard>
        ))}
      </MapPanes>
      {replaced && !job && <UndoBand text={t("editor.tracks.changed")} onUndo={undo} />}
    </>
  );
}

function Reading({ gpx, purpose }: { gpx: GpxFile; purpose: Purpose }): ReactElement | null {
  const { t } = useWords();
  const { state, cancel } = gpx;
  if (state?.purpose !== purpose) return null;
  if ("problem" in state) return <Notice tone="danger" text={state.problem} />;
  return (
    <Row>
      <View style={formStyles.fill}>
        <ProgressBar aria-label={t("editor.tracks.reading")} animatedValue={state.share} />
      </View>
      <Button mode="text" label={t("common.cancel")} onPress={cancel} />
    </Row>
  );
}
