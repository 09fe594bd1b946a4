import {
  ALTERNATIVE_TYPES,
  ANCHORS,
  BANKS,
  ESCAPE_LEVELS,
  HAZARDS,
  obstacleInputSchema,
  POOLS,
  problemIn,
} from "@canyon-topo/core";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { Chip, Choices } from "@/ui/Chip";
import { Row } from "@/ui/layout";
import { TextField } from "@/ui/TextField";
import type { DraftObstacle } from "../draft/format";
import { useEditor } from "../draft/useDraft";
import { chosenOrNone, toggled } from "../fields/choosing";
import { useSpellings } from "../fields/spellings";
import { TypedField } from "../fields/TypedField";
import { formStyles } from "../Panes";

type Props = { obstacle: DraftObstacle; change(changes: Partial<DraftObstacle>): void };

const limits = obstacleInputSchema.shape;
const RIGGING = ["handline", "fromBelay"] as const;

export function Measures({ obstacle, change }: Props): ReactElement {
  const { t, measures } = useWords();
  const { length, unit } = useSpellings();
  const setHeight = (heightM: number | null): void => change({ heightM, competingM: undefined });
  return (
    <>
      {obstacle.competingM && (
        <Choices<number | "unknown">
          label={t("editor.obstacle.whichHeight")}
          options={[...obstacle.competingM, "unknown"]}
          name={(height) => (height === "unknown" ? t("common.unknown") : measures.height(height))}
          value={null}
          onPress={(height) => setHeight(height === "unknown" ? null : height)}
        />
      )}
      <Row style={formStyles.line}>
        <TypedField
          path={`obstacles/${obstacle.id}/heightM`}
          label={`${t("editor.obstacle.height")} (${unit})`}
          spelling={length(limits.heightM)}
          value={obstacle.heightM}
          onChange={setHeight}
          style={formStyles.field}
        />
        <TypedField
          path={`obstacles/${obstacle.id}/distanceFromPrevM`}
          label={`${t("editor.obstacle.distance")} (${unit})`}
          help={t("editor.obstacle.distanceHelp")}
          spelling={length(limits.distanceFromPrevM)}
          value={obstacle.distanceFromPrevM}
          onChange={(distanceFromPrevM) => change({ distanceFromPrevM })}
          style={formStyles.field}
        />
      </Row>
    </>
  );
}

export function Rigging({ obstacle, change }: Props): ReactElement {
  const { t } = useWords();
  return (
    <>
      <Choices
        label={t("editor.obstacle.anchor")}
        options={ANCHORS}
        name={(anchor) => t(`canyon.anchor.${anchor}`)}
        value={obstacle.anchor}
        onPress={(anchor) => change({ anchor })}
      />
      <BankField obstacle={obstacle} change={change} name="bank" />
      <Choices
        label={t("editor.obstacle.rigging")}
        options={RIGGING}
        name={(flag) => t(`editor.obstacle.${flag}`)}
        value={RIGGING.filter((flag) => obstacle[flag])}
        onPress={(flag) => change({ [flag]: !obstacle[flag] })}
      />
    </>
  );
}

function BankField({ obstacle, change, name }: Props & { name: "bank" | "escapeBank" }): ReactElement {
  const { t } = useWords();
  return (
    <Choices
      label={t(`editor.obstacle.${name}`)}
      options={BANKS}
      name={(bank) => t(`editor.obstacle.${bank}`)}
      value={obstacle[name]}
      onPress={(bank) => change({ [name]: chosenOrNone(obstacle[name], bank) })}
    />
  );
}

export function Alternatives({ obstacle, change }: Props): ReactElement {
  const { t } = useWords();
  const { length, unit } = useSpellings();
  const editor = useEditor();
  const { id, alternatives } = obstacle;
  const chosen = alternatives.map(({ type }) => type);
  const pathOf = (type: string): string => `obstacles/${id}/alternatives/${type}`;

  function toggle(type: (typeof ALTERNATIVE_TYPES)[number]): void {
    const others = alternatives.filter((way) => way.type !== type);
    change({ alternatives: chosen.includes(type) ? others : [...others, { type, heightM: null }] });
    editor.setUnread(pathOf(type), null);
  }

  return (
    <>
      <Choices
        label={t("editor.obstacle.alternatives")}
        options={ALTERNATIVE_TYPES.filter((type) => type !== obstacle.type || chosen.includes(type))}
        name={(type) => t(`canyon.type.${type}`)}
        value={chosen}
        onPress={toggle}
      />
      {alternatives.map((way, index) => (
        <TypedField
          key={`${way.type}${index}`}
          path={pathOf(way.type)}
          label={`${t("editor.obstacle.heightOf", { way: t(`canyon.type.${way.type}`) })} (${unit})`}
          spelling={length(limits.heightM)}
          value={way.heightM}
          onChange={(heightM) =>
            change({
              alternatives: alternatives.map((other) => (other === way ? { ...way, heightM } : other)),
            })
          }
        />
      ))}
    </>
  );
}

export function Dangers({ obstacle: { pool, hazards }, change }: Props): ReactElement {
  const { t } = useWords();
  return (
    <>
      <Choices
        label={t("editor.obstacle.pool")}
        options={POOLS}
        name={(option) => t(`canyon.pool.${option}`)}
        value={pool}
        onPress={(option) => change({ pool: chosenOrNone(pool, option) })}
      />
      <Choices
        label={t("editor.obstacle.hazards")}
        options={HAZARDS}
        name={(hazard) => t(`canyon.hazard.${hazard}`)}
        value={hazards}
        onPress={(hazard) => change({ hazards: toggled(HAZARDS, hazards, hazard) })}
      />
    </>
  );
}

export function NoteField({ obstacle, change, name }: Props & { name: "note" | "escapeNote" }): ReactElement {
  const { t } = useWords();
  return (
    <TextField
      multiline
      numberOfLines={2}
      label={t(`editor.obstacle.${name}`)}
      value={obstacle[name] ?? ""}
      error={problemIn(limits[name], obstacle[name], t)}
      onChangeText={(text) => change({ [name]: text })}
    />
  );
}

export function Escape(props: Props): ReactElement {
  const { t } = useWords();
  const { obstacle, change } = props;
  const { escapeRoute, escapeAt } = obstacle;
  return (
    <>
      <Row>
        <Chip
          label={t("editor.obstacle.escapeRoute")}
          selected={escapeRoute}
          onPress={() => change({ escapeRoute: !escapeRoute })}
        />
      </Row>
      {escapeRoute && (
        <>
          <Choices
            label={t("editor.obstacle.escapeAt")}
            options={ESCAPE_LEVELS}
            name={(level) => t(`editor.obstacle.${level}`)}
            value={escapeAt}
            help={t("editor.obstacle.escapeHelp")}
            onPress={(level) => change({ escapeAt: chosenOrNone(escapeAt, level) })}
          />
          <BankField {...props} name="escapeBank" />
          <NoteField {...props} name="escapeNote" />
        </>
      )}
    </>
  );
}
