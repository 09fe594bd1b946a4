import { distanceM, type LatLng, PLACES, type Place, placeQueries, type Segment } from "@canyon-topo/core";
import { mdiCar, mdiVectorPolyline } from "@mdi/js";
import { Fragment, type ReactElement, useState } from "react";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Card, Heading, Muted } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { legOf } from "../draft/content";
import { useDraft, useEditor, useField, useSettledDraft } from "../draft/useDraft";
import { LikeNamed } from "../facts/fromCatalogue";
import { formStyles } from "../Panes";
import { type MapJob, MapPanes } from "./MapPanes";
import { PoiList } from "./PoiList";
import { type Aim, PositionField, roundedPosition } from "./PositionField";

/** The end of a track at which each place lies. */
const ON_TRACK: Record<Place, [Segment, 0 | -1]> = {
  departureParking: ["approach", 0],
  start: ["descent", 0],
  end: ["descent", -1],
  arrivalParking: ["return", -1],
};

export function PlacesSection(): ReactElement {
  const { t } = useWords();
  const [aim, setAim] = useState<Aim | null>(null);
  const job: MapJob | null = aim && {
    onPress: aim.place,
    controls: (
      <>
        <Heading>{aim.label}</Heading>
        <Muted>{t("editor.places.tap")}</Muted>
      </>
    ),
    actions: (
      <Button mode="tonal" label={t("editor.done")} onPress={() => setAim(null)} style={formStyles.fill} />
    ),
  };
  return (
    <MapPanes job={job}>
      <LikeNamed />
      <Card style={formStyles.card}>
        <Muted>{t("editor.places.help")}</Muted>
        {PLACES.map((place) => (
          <Fragment key={place}>
            <PlaceField place={place} onAim={setAim} />
            <PlaceQueries places={[place]} />
          </Fragment>
        ))}
      </Card>
      <PoiList onAim={setAim} onRemove={() => setAim(null)} />
    </MapPanes>
  );
}

function PlaceField({ place, onAim }: { place: Place; onAim(aim: Aim): void }): ReactElement {
  const { t } = useWords();
  const [position, setPosition] = useField(place);
  const [segment, end] = ON_TRACK[place];
  const onTrack = useDraft(({ tracks }) => legOf(tracks, segment)?.points.at(end));
  const departure = useDraft(({ content }) => (place === "arrivalParking" ? content.departureParking : null));
  const offer = (icon: string, label: string, offered: LatLng): ReactElement | null =>
    position && distanceM(position, offered) < 1 ? null : (
      <Chip role="button" icon={icon} label={label} onPress={() => setPosition(roundedPosition(offered))} />
    );
  return (
    <PositionField
      path={place}
      label={t(`canyon.place.${place}`)}
      help={t(`editor.places.${place}`)}
      value={position}
      onChange={setPosition}
      onAim={onAim}
    >
      {departure && offer(mdiCar, t("editor.places.sameCarPark"), departure)}
      {onTrack && offer(mdiVectorPolyline, t("editor.places.fromTrack"), onTrack)}
    </PositionField>
  );
}

type QueryProps = { places?: readonly Place[]; onSwap?(): void };

/** Points so far from the others that they are probably mistyped. */
export function PlaceQueries({ places = PLACES, onSwap }: QueryProps): ReactElement[] {
  const { t } = useWords();
  const editor = useEditor();
  const { content } = useSettledDraft();
  // A query about places that have since changed could swap one that is right.
  const isCurrent = useDraft((draft) => PLACES.every((place) => draft.content[place] === content[place]));
  const queries = isCurrent ? placeQueries(content).filter(({ place }) => places.includes(place)) : [];
  return queries.map(({ place, message, swapped }) => (
    <Notice
      key={place}
      title={t(`canyon.place.${place}`)}
      text={t(message.key, message.values)}
      action={
        swapped && (
          <Button
            mode="text"
            label={t("editor.places.swap")}
            onPress={() => {
              editor.set({ [place]: swapped });
              onSwap?.();
            }}
          />
        )
      }
    />
  ));
}
