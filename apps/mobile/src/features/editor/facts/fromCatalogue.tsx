import { bboxAround, distanceM } from "@canyon-topo/core";
import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { useRegions } from "@/features/catalogue/useRegions";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { useField, useSettledDraft } from "../draft/useDraft";

const MAX_SUGGESTIONS = 4;
const LIKE_NAMED_WITHIN_M = 2000;

/** Regions that the guide has already, so that one region does not get three spellings. */
export function RegionSuggestions(): ReactElement | null {
  const [region, setRegion] = useField("region");
  const typed = region?.trim() ?? "";
  const { matches } = useRegions(typed);
  const isSettled = matches.some((name) => name === region);
  if (isSettled || matches.length === 0 || (!typed && matches.length > MAX_SUGGESTIONS)) return null;
  return (
    <Row style={{ marginTop: -12, rowGap: 0 }}>
      {matches.slice(0, MAX_SUGGESTIONS).map((name) => (
        <Chip key={name} role="button" label={name} onPress={() => setRegion(name)} />
      ))}
    </Row>
  );
}

/** Points out a canyon that may be this one, before it is entered twice. */
export function LikeNamed(): ReactElement | null {
  const { t, measures } = useWords();
  const canyons = useCatalogue((catalogue) => catalogue.canyons);
  const { canyonId, content } = useSettledDraft();
  const { name, start } = content;
  const twin = useMemo(() => {
    const bbox = start && bboxAround([start], LIKE_NAMED_WITHIN_M);
    if (!start || !bbox || !name.trim()) return undefined;
    return canyons.index
      .search({ q: name, bbox }, { limit: 5 })
      .flatMap((other) => (other.start ? { ...other, awayM: distanceM(start, other.start) } : []))
      .find(({ id, awayM }) => id !== canyonId && awayM <= LIKE_NAMED_WITHIN_M);
  }, [canyons, canyonId, name, start]);
  if (!twin) return null;
  return (
    <Notice
      text={t("editor.facts.likeNamed", { name: twin.name, distance: measures.distance(twin.awayM) })}
      action={
        <Button
          mode="text"
          label={t("editor.facts.seeIt")}
          onPress={() => router.push(`/canyon/${twin.id}`)}
        />
      }
    />
  );
}
