import { canyonFigures, canyonInputSchema } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { Choices } from "@/ui/Chip";
import { type Draft, ROPE_MEANINGS } from "../draft/format";
import { useDraft, useEditor, useField } from "../draft/useDraft";
import { useSpellings } from "../fields/spellings";
import { TypedField } from "../fields/TypedField";

const strands = (means: Draft["ropeMeans"]): number => (means === "strand" ? 2 : 1);

/** Guides often quote one strand. Taken for the total, it would send people in with half a rope. */
export function RopeField(): ReactElement {
  const { t, measures } = useWords();
  const { length, unit } = useSpellings();
  const editor = useEditor();
  const [totalM, setTotalM] = useField("statedRopeM");
  const means = useDraft((draft) => draft.ropeMeans);
  const byRuleM = useDraft(({ content }) => canyonFigures({ ...content, statedRopeM: null }).ropeM);
  const atLeast = useDraft(({ content }) => canyonFigures(content).ropeAtLeast);
  const say = (metres: number): string =>
    atLeast ? t("editor.rope.atLeast", { rope: measures.rope(metres) }) : measures.rope(metres);
  const typedM = totalM === null ? null : totalM / strands(means);
  const shown = say(Math.max(totalM ?? 0, byRuleM ?? 0));
  return (
    <>
      <TypedField
        path="statedRopeM"
        label={`${t("editor.part.statedRopeM")} (${unit})`}
        help={byRuleM ? t("editor.rope.byRule", { rope: say(byRuleM) }) : t("editor.rope.help")}
        spelling={length(canyonInputSchema.shape.statedRopeM)}
        value={typedM}
        onChange={(metres) => setTotalM(metres === null ? null : metres * strands(means))}
      />
      {typedM !== null && (
        <Choices
          label={t("editor.rope.ask")}
          options={ROPE_MEANINGS}
          name={(option) => t(`editor.rope.${option}`, { rope: measures.rope(typedM) })}
          value={means}
          help={means ? t("editor.rope.shown", { rope: shown }) : undefined}
          onPress={(ropeMeans) => {
            editor.edit({ ropeMeans });
            setTotalM(typedM * strands(ropeMeans));
          }}
        />
      )}
    </>
  );
}
