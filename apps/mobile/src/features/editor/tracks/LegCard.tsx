import {
  reverseTrack,
  type Segment,
  TRACK_STARTS_AT,
  type TrackLine,
  trackLengthM,
  trackStartProblem,
} from "@canyon-topo/core";
import { mdiDeleteOutline, mdiFileUploadOutline, mdiSwapHorizontal, mdiVectorPolylineEdit } from "@mdi/js";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Card, Muted, Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { useTheme } from "@/ui/theme";
import { legOf } from "../draft/content";
import { useDraft, useEditor } from "../draft/useDraft";

export type SetLeg = (segment: Segment, line: TrackLine | null) => void;
type LegProps = { segment: Segment; setLeg: SetLeg };

/** A leg's size, and what is wrong with where it starts. */
export function LegSummary({ segment, setLeg }: LegProps): ReactElement {
  const { t, measures } = useWords();
  const track = useDraft(({ tracks }) => legOf(tracks, segment));
  const places = useDraft(({ content }) => content);
  const lengthM = useMemo(() => (track ? trackLengthM(track) : 0), [track]);
  if (!track) return <Muted>{t(`editor.tracks.help.${segment}`)}</Muted>;
  const problem = trackStartProblem(track, places);
  return (
    <>
      <Muted>
        {t("editor.tracks.size", {
          length: measures.distance(lengthM),
          points: measures.number(track.points.length),
        })}
      </Muted>
      {problem && <Notice tone="danger" text={t(problem.message.key, problem.message.values)} />}
      {problem?.reversible && (
        <Button
          mode="filled"
          icon={mdiSwapHorizontal}
          label={t("editor.tracks.reverseIt")}
          onPress={() => setLeg(segment, reverseTrack(track))}
        />
      )}
    </>
  );
}

type Props = LegProps & { onChooseFile(): void; children: ReactNode };

export function LegCard({ segment, setLeg, onChooseFile, children }: Props): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const editor = useEditor();
  const track = useDraft(({ tracks }) => legOf(tracks, segment));
  const isDrawing = useDraft(({ drawing }) => drawing !== null);
  const name = t(`editor.tracks.leg.${segment}`);

  function draw(): void {
    const begins = editor.draft().content[TRACK_STARTS_AT[segment]];
    editor.edit({ drawing: { segment, points: begins ? [begins] : [] } });
  }

  const action = (icon: string, label: string, onPress: () => void): ReactElement => (
    <Chip role="button" icon={icon} label={label} onPress={onPress} />
  );
  return (
    <View role="group" aria-label={name}>
      <Card title={name} aside={<View style={[styles.swatch, { backgroundColor: palette.leg[segment] }]} />}>
        <LegSummary segment={segment} setLeg={setLeg} />
        {children}
        <Row style={styles.actions}>
          {action(mdiFileUploadOutline, t("editor.tracks.file"), onChooseFile)}
          {!isDrawing && action(mdiVectorPolylineEdit, t("editor.tracks.draw"), draw)}
          {track &&
            action(mdiSwapHorizontal, t("editor.tracks.reverse"), () => setLeg(segment, reverseTrack(track)))}
          {track && action(mdiDeleteOutline, t("editor.tracks.remove"), () => setLeg(segment, null))}
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 32, height: 5, borderRadius: 3 },
  actions: { rowGap: 0 },
});
