import type { LatLng } from "@canyon-topo/core";
import { mdiCrosshairsGps, mdiMapMarkerOutline } from "@mdi/js";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { locate } from "@/features/map/locate";
import { useWords } from "@/i18n/words";
import { Chip } from "@/ui/Chip";
import { Row } from "@/ui/layout";
import { useEditor } from "../draft/useDraft";
import { useSpellings } from "../fields/spellings";
import { TypedField } from "../fields/TypedField";

/** A field that waits for a tap on the map. */
export type Aim = { label: string; place(position: LatLng): void };

type Props = {
  path: string;
  label: string;
  help?: string;
  value: LatLng | null;
  onChange(position: LatLng | null): void;
  onAim(aim: Aim): void;
  /** More ways to fill it. */
  children?: ReactNode;
};

/** Six decimals are a tenth of a metre, finer than any finger or receiver. */
export const roundedPosition = ({ lat, lng }: LatLng): LatLng => ({
  lat: Number(lat.toFixed(6)),
  lng: Number(lng.toFixed(6)),
});

export function PositionField({ onAim, children, help, ...field }: Props): ReactElement {
  const { t, measures } = useWords();
  const editor = useEditor();
  const [located, setLocated] = useState<{ position: LatLng; accuracyM: number | null } | "waiting" | null>(
    null,
  );
  const { path, label, value, onChange } = field;
  const shown = useRef(value);
  useEffect(() => {
    shown.current = value;
  }, [value]);

  function place(found: LatLng): LatLng {
    const position = roundedPosition(found);
    onChange(position);
    editor.setUnread(path, null);
    return position;
  }

  async function placeHere(): Promise<void> {
    setLocated("waiting");
    const [asked, typed] = [value, editor.draft().unread[path]];
    const fix = await locate();
    // In a gorge a fix can be slow, and must not replace what was entered meanwhile.
    const isWanted = fix && shown.current === asked && editor.draft().unread[path] === typed;
    setLocated(isWanted ? { position: place(fix), accuracyM: fix.accuracyM } : null);
  }

  const accuracy =
    located !== "waiting" && located?.position === value && located.accuracyM !== null
      ? t("editor.places.accuracy", { distance: measures.distance(located.accuracyM) })
      : undefined;
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <TypedField
        {...field}
        spelling={useSpellings().position}
        placeholder={t("editor.places.example")}
        help={accuracy ?? help}
      />
      <Row style={styles.ways}>
        <Chip
          role="button"
          icon={mdiMapMarkerOutline}
          label={t("editor.places.onMap")}
          onPress={() => onAim({ label, place })}
        />
        <Chip
          role="button"
          icon={mdiCrosshairsGps}
          label={t(located === "waiting" ? "editor.places.locating" : "editor.places.here")}
          onPress={placeHere}
        />
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 2 }, ways: { rowGap: 0 } });
