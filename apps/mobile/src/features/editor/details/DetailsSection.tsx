import { ACCESS_STATES, canyonInputSchema, problemIn } from "@canyon-topo/core";
import { mdiEyeOutline, mdiPencilOutline } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { Markdown } from "@/features/canyon/Markdown";
import { MONTHS, today } from "@/i18n/dates";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Choices } from "@/ui/Chip";
import { DateField } from "@/ui/DateField";
import { Card, Muted, Page } from "@/ui/layout";
import { useIsWide } from "@/ui/useIsWide";
import { useField, useSettledDraft } from "../draft/useDraft";
import { chosenOrNone, toggled } from "../fields/choosing";
import { ProseField } from "../fields/ProseField";
import { useSpellings } from "../fields/spellings";
import { TypedField } from "../fields/TypedField";
import { formStyles, Panes } from "../Panes";
import { ClosedPeriodField } from "./ClosedPeriodField";

export function DetailsSection(): ReactElement {
  const { t } = useWords();
  const isWide = useIsWide();
  const [isPreview, setIsPreview] = useState(false);
  const preview = (
    <Page>
      <Card title={t("editor.description.preview")}>
        <DescriptionPreview />
      </Card>
    </Page>
  );
  return (
    <Panes beside={preview}>
      <Page>
        <Card>
          {isPreview && !isWide ? (
            <DescriptionPreview />
          ) : (
            <ProseField
              name="descriptionMd"
              multiline
              numberOfLines={isWide ? 14 : 8}
              placeholder={t("editor.description.example")}
              help={t("editor.description.help")}
            />
          )}
          {!isWide && (
            <Button
              icon={isPreview ? mdiPencilOutline : mdiEyeOutline}
              label={t(isPreview ? "editor.description.write" : "editor.description.preview")}
              onPress={() => setIsPreview(!isPreview)}
            />
          )}
        </Card>
        <AccessCard />
        <WaterCard />
      </Page>
    </Panes>
  );
}

function DescriptionPreview(): ReactElement {
  const { t } = useWords();
  const text = useSettledDraft().content.descriptionMd;
  return text.trim() ? <Markdown source={text} /> : <Muted>{t("editor.description.empty")}</Muted>;
}

function AccessCard(): ReactElement {
  const { t } = useWords();
  const [access, setAccess] = useField("access");
  const [checkedOn, setCheckedOn] = useField("accessCheckedOn");
  return (
    <Card title={t("editor.access.title")} style={formStyles.card}>
      <Choices
        label={t("editor.part.access")}
        options={ACCESS_STATES}
        name={(state) => t(`canyon.access.${state}`)}
        value={access}
        onPress={setAccess}
      />
      <ClosedPeriodField />
      <ProseField name="accessNote" multiline numberOfLines={2} help={t("editor.access.noteHelp")} />
      <DateField
        optional
        label={t("editor.part.accessCheckedOn")}
        value={checkedOn ?? ""}
        max={today()}
        error={problemIn(canyonInputSchema.shape.accessCheckedOn, checkedOn, t)}
        onChange={(date) => setCheckedOn(date || null)}
      />
    </Card>
  );
}

function WaterCard(): ReactElement {
  const { t, dates } = useWords();
  const [months, setMonths] = useField("bestMonths");
  const [dam, setDam] = useField("damUpstream");
  const [catchment, setCatchment] = useField("catchmentKm2");
  return (
    <Card title={t("editor.water.title")} style={formStyles.card}>
      <Choices
        label={t("editor.part.bestMonths")}
        options={MONTHS}
        name={dates.month}
        value={months}
        onPress={(month) => setMonths(toggled(MONTHS, months, month))}
      />
      <Choices
        label={t("editor.part.damUpstream")}
        options={[true, false]}
        name={(answer) => t(answer ? "common.yes" : "common.no")}
        value={dam}
        help={t("editor.water.damHelp")}
        onPress={(answer) => setDam(chosenOrNone(dam, answer))}
      />
      <TypedField
        path="catchmentKm2"
        label={t("editor.part.catchmentKm2")}
        help={t("editor.water.catchmentHelp")}
        spelling={useSpellings().number(canyonInputSchema.shape.catchmentKm2)}
        value={catchment}
        onChange={setCatchment}
      />
    </Card>
  );
}
