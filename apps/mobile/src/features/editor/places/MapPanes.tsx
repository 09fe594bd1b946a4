import { canyonBbox, type LatLng } from "@canyon-topo/core";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { MapView } from "@/features/map/MapView";
import type { MapViewProps } from "@/features/map/props";
import { Page, Row } from "@/ui/layout";
import { useTheme } from "@/ui/theme";
import { useIsWide } from "@/ui/useIsWide";
import { useDraft, useSettledDraft } from "../draft/useDraft";
import { formStyles, Panes } from "../Panes";

/** Work done on the map itself, such as placing a point. */
export type MapJob = Pick<MapViewProps, "marks"> & {
  controls: ReactNode;
  /** The buttons that end the job. They stay in sight while the controls scroll. */
  actions: ReactNode;
  /** On a laptop its controls take the form's place, to leave the map its height. */
  isTall?: boolean;
  /** Drawn in place of the draft's own. */
  tracks?: NonNullable<MapViewProps["canyon"]>["tracks"];
  frame?: MapViewProps["frame"];
  onPress?(position: LatLng): void;
};

const FRAME_MARGIN_M = 150;

/** A form and the draft's map: side by side on a laptop. On a phone, a job on the map takes the screen. */
export function MapPanes({ job, children }: { job: MapJob | null; children: ReactNode }): ReactElement {
  const { palette } = useTheme();
  const isWide = useIsWide();
  const panel = job && (
    <View style={[isWide && job.isTall ? formStyles.fill : styles.job, { backgroundColor: palette.card }]}>
      <ScrollView contentContainerStyle={styles.controls}>{job.controls}</ScrollView>
      <Row style={styles.actions}>{job.actions}</Row>
    </View>
  );
  const isCovered = job !== null && (!isWide || job.isTall);
  const map = (
    <View style={styles.map}>
      <DraftMap job={job} />
    </View>
  );
  const beside = (
    <>
      {map}
      {!isCovered && panel}
    </>
  );
  return (
    <Panes beside={beside}>
      {/* Hidden and not removed, so that the form comes back where it was scrolled to. */}
      <View style={isCovered ? styles.hidden : formStyles.fill}>
        <Page>
          {!isWide && <View style={styles.inset}>{!isCovered && map}</View>}
          {children}
        </Page>
      </View>
      {isCovered && !isWide && map}
      {isCovered && panel}
    </Panes>
  );
}

function DraftMap({ job }: { job: MapJob | null }): ReactElement {
  const isAtWork = job !== null;
  const settled = useSettledDraft().content;
  // A tap shows at once, while a position that is being typed waits for a pause.
  const { departureParking, start, end, arrivalParking, pois } = useDraft(({ content }) =>
    isAtWork ? content : settled,
  );
  const ownTracks = useDraft((draft) => draft.tracks);
  const tracks = job?.tracks ?? ownTracks;
  const canyon = useMemo(() => {
    const placed = pois.flatMap(({ position, ...poi }) => (position ? { ...poi, position } : []));
    return { departureParking, start, end, arrivalParking, pois: placed, tracks };
  }, [departureParking, start, end, arrivalParking, pois, tracks]);
  // The camera stays where the author put it while they work on the map.
  const [framed, setFramed] = useState({ canyon, isAtWork });
  if (isAtWork !== framed.isAtWork || (!isAtWork && canyon !== framed.canyon))
    setFramed({ canyon, isAtWork });
  const whole = useMemo(() => canyonBbox(framed.canyon, FRAME_MARGIN_M), [framed.canyon]);
  return <MapView canyon={canyon} marks={job?.marks} frame={job?.frame ?? whole} onPress={job?.onPress} />;
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 160 },
  job: { maxHeight: "62%" },
  controls: { paddingHorizontal: 16, paddingTop: 12, gap: 8 },
  actions: { paddingHorizontal: 16, paddingVertical: 8 },
  inset: { height: 200, borderRadius: 14, overflow: "hidden" },
  hidden: { display: "none" },
});
