import { COMMITMENTS, canyonInputSchema, formatDuration, GRADES, totalMinutes } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { GRADE_AXES, GRADE_PREFIX, type Grade } from "@/features/canyon/GradeBadge";
import { gradeHelpKey } from "@/features/canyon/GradeHelp";
import { useWords } from "@/i18n/words";
import { Choices } from "@/ui/Chip";
import { Card, Muted, Page, Row } from "@/ui/layout";
import { useIsWide } from "@/ui/useIsWide";
import { ChecklistCard } from "../Checklist";
import type { Target } from "../draft/checklist";
import { useDraft, useField } from "../draft/useDraft";
import { chosenOrNone } from "../fields/choosing";
import { ProseField } from "../fields/ProseField";
import { useSpellings } from "../fields/spellings";
import { TypedField } from "../fields/TypedField";
import { formStyles, Panes } from "../Panes";
import { EquipmentField } from "./EquipmentField";
import { LikeNamed, RegionSuggestions } from "./fromCatalogue";
import { RopeField } from "./RopeField";

const LEG_TIMES = ["approachMin", "descentMin", "returnMin"] as const;

export function FactsSection({ onTask }: { onTask(target: Target): void }): ReactElement {
  const { t } = useWords();
  const checklist = <ChecklistCard onTask={onTask} />;
  return (
    <Panes beside={<Page>{checklist}</Page>}>
      <Page>
        <Card style={formStyles.card}>
          <ProseField name="name" autoCapitalize="words" autoCorrect={false} />
          <LikeNamed />
          <ProseField name="region" autoCapitalize="words" autoCorrect={false} />
          <RegionSuggestions />
        </Card>
        <Card title={t("editor.facts.grade")} style={formStyles.card}>
          {GRADE_AXES.map((axis) => (
            <GradeField key={axis} axis={axis} />
          ))}
          <Muted small>{t("editor.facts.gradeHelp")}</Muted>
        </Card>
        <Card title={t("editor.facts.times")} aside={<TotalTime />}>
          <Row style={formStyles.line}>
            {LEG_TIMES.map((name) => (
              <TimeField key={name} name={name} />
            ))}
          </Row>
          <Muted small>{t("editor.facts.timesHelp")}</Muted>
        </Card>
        <Card title={t("editor.facts.gear")} style={formStyles.card}>
          <DropField />
          <RopeField />
          <EquipmentField />
        </Card>
        {!useIsWide() && checklist}
      </Page>
    </Panes>
  );
}

function GradeField({ axis }: { axis: keyof Grade }): ReactElement {
  const { t } = useWords();
  const [level, setLevel] = useField(axis);
  const grade = { vertical: null, aquatic: null, commitment: null, [axis]: level };
  return (
    <Choices<NonNullable<typeof level>>
      fill
      label={t(`canyon.grade.${axis}`)}
      options={axis === "commitment" ? COMMITMENTS : GRADES}
      name={(option) => `${GRADE_PREFIX[axis]}${option}`}
      value={level}
      help={level ? t(gradeHelpKey(grade, axis)) : undefined}
      onPress={(option) => setLevel(chosenOrNone(level, option))}
    />
  );
}

function TimeField({ name }: { name: (typeof LEG_TIMES)[number] }): ReactElement {
  const { t } = useWords();
  const [minutes, setMinutes] = useField(name);
  return (
    <TypedField
      path={name}
      label={t(`editor.part.${name}`)}
      spelling={useSpellings().minutes(canyonInputSchema.shape[name])}
      value={minutes}
      onChange={setMinutes}
      style={formStyles.shortField}
    />
  );
}

function TotalTime(): ReactElement | null {
  const { t } = useWords();
  const total = useDraft(({ content }) => totalMinutes(content));
  return total === null ? null : <Muted>{t("editor.facts.total", { time: formatDuration(total) })}</Muted>;
}

function DropField(): ReactElement {
  const { t } = useWords();
  const { length, unit } = useSpellings();
  const [drop, setDrop] = useField("dropM");
  return (
    <TypedField
      path="dropM"
      label={`${t("editor.part.dropM")} (${unit})`}
      spelling={length(canyonInputSchema.shape.dropM, Math.round)}
      value={drop}
      onChange={setDrop}
    />
  );
}
