import {
  ALTERNATIVE_TYPES,
  ANCHORS,
  BANKS,
  ESCAPE_LEVELS,
  HAZARDS,
  OBSTACLE_TYPES,
  obstacleInputSchema,
  POOLS,
  problemIn,
} from "@canyon-topo/core";
import { OBSTACLE_ICONS } from "@canyon-topo/core/topo";
import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { useWords } from "@/i18n/words";
import { Chip, Choices } from "@/ui/Chip";
import { Muted, Row } from "@/ui/layout";
import { TextField } from "@/ui/TextField";
import { newObstacle } from "../draft/content";
import type { DraftObstacle } from "../draft/format";
import { useDraft, useEditor } from "../draft/useDraft";
import { chosenOrNone, toggled } from "../fields/choosing";
import { useSpellings } from "../fields/spellings";
import { TypedField } from "../fields/TypedField";
import { formStyles } from "../Panes";

type Props = { id: string; change(changes: Partial<DraftObstacle>): void };

/** Each group watches its own fields, so typing a note does not draw forty chips again. */
function useFields<Name extends keyof DraftObstacle>(
  id: string,
  ...names: Name[]
): Pick<DraftObstacle, Name> {
  return useDraft(
    useShallow(({ content }) => {
      // A deleted obstacle's form is asked once more before it closes.
      const obstacle = content.obstacles.find((other) => other.id === id) ?? GONE;
      return Object.fromEntries(names.map((name) => [name, obstacle[name]])) as Pick<DraftObstacle, Name>;
    }),
  );
}

const GONE = newObstacle("rappel");
const limits = obstacleInputSchema.shape;
const RIGGING = ["handline", "fromBelay"] as const;

export function TypeField({ id, change }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Choices
      label={t("editor.obstacle.type")}
      options={OBSTACLE_TYPES}
      name={(type) => t(`canyon.type.${type}`)}
      icon={(type) => OBSTACLE_ICONS[type]}
      value={useFields(id, "type").type}
      help={t("editor.obstacle.typeHelp")}
      onPress={(type) => change({ type })}
    />
  );
}

/** The note holds the words that the competing heights came from. */
function AsWritten({ id }: Pick<Props, "id">): ReactElement | null {
  const { note } = useFields(id, "note");
  const { t } = useWords();
  return note ? <Muted>{t("editor.obstacle.asWritten", { text: note })}</Muted> : null;
}

export function Measures({ id, change }: Props): ReactElement {
  const obstacle = useFields(id, "heightM", "competingM", "distanceFromPrevM");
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
      {obstacle.competingM && <AsWritten id={id} />}
      <Row style={formStyles.line}>
        <TypedField
          path={`obstacles/${id}/heightM`}
          label={`${t("editor.obstacle.height")} (${unit})`}
          spelling={length(limits.heightM)}
          value={obstacle.heightM}
          onChange={setHeight}
          style={formStyles.field}
        />
        <TypedField
          path={`obstacles/${id}/distanceFromPrevM`}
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

export function Rigging({ id, change }: Props): ReactElement {
  const obstacle = useFields(id, "anchor", ...RIGGING);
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
      <BankField id={id} change={change} name="bank" />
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

function BankField({ id, change, name }: Props & { name: "bank" | "escapeBank" }): ReactElement {
  const obstacle = useFields(id, name);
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

export function Alternatives({ id, change }: Props): ReactElement {
  const { t } = useWords();
  const { length, unit } = useSpellings();
  const editor = useEditor();
  const obstacle = useFields(id, "type", "alternatives");
  const { alternatives } = obstacle;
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

export function Dangers({ id, change }: Props): ReactElement {
  const { pool, hazards } = useFields(id, "pool", "hazards");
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

export function NoteField({ id, change, name }: Props & { name: "note" | "escapeNote" }): ReactElement {
  const obstacle = useFields(id, name);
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
  const { id, change } = props;
  const { escapeRoute, escapeAt } = useFields(id, "escapeRoute", "escapeAt");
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
