import { mdiCalendarOutline, mdiClose } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { MONTHS } from "@/i18n/dates";
import { useWords } from "@/i18n/words";
import { IconButton } from "@/ui/Button";
import { Chip, Choices } from "@/ui/Chip";
import { Muted, Row } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { FieldLabel } from "@/ui/TextField";
import { useField } from "../draft/useDraft";

const upTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);
const ENDS = ["from", "to"] as const;

/** Days of any year, chosen rather than typed: 03/04 is March to some and April to others. */
export function ClosedPeriodField(): ReactElement {
  const { t, dates } = useWords();
  const [period, setPeriod] = useField("closedPeriod");
  const [choosing, setChoosing] = useState<(typeof ENDS)[number] | null>(null);
  const label = (end: (typeof ENDS)[number]): string =>
    t(`editor.access.${end}`, { day: period?.[end] ? dates.monthDay(period[end]) : "…" });
  return (
    <View>
      <FieldLabel>{t("editor.part.closedPeriod")}</FieldLabel>
      <Row>
        {ENDS.map((end) => (
          <Chip
            key={end}
            role="button"
            icon={mdiCalendarOutline}
            label={label(end)}
            selected={Boolean(period?.[end])}
            onPress={() => setChoosing(end)}
          />
        ))}
        {period && (
          <IconButton icon={mdiClose} label={t("editor.access.clear")} onPress={() => setPeriod(null)} />
        )}
      </Row>
      <Muted small>{t("editor.access.periodHelp")}</Muted>
      {choosing && (
        <DaySheet
          title={t(`editor.access.${choosing}Title`)}
          value={period?.[choosing] ?? ""}
          onClose={() => setChoosing(null)}
          onChoose={(day) => {
            setPeriod({ from: "", to: "", ...period, [choosing]: day });
            setChoosing(null);
          }}
        />
      )}
    </View>
  );
}

type DayProps = { title: string; value: string; onChoose(day: string): void; onClose(): void };

function DaySheet({ title, value, onChoose, onClose }: DayProps): ReactElement {
  const { t, dates } = useWords();
  const [chosenMonth, chosenDay = null] = value.split("-").map(Number);
  const [month, setMonth] = useState(chosenMonth || null);
  const pad = (part: number): string => String(part).padStart(2, "0");
  return (
    <Sheet title={title} onClose={onClose}>
      <Choices
        label={t("editor.access.month")}
        options={MONTHS}
        name={dates.month}
        value={month}
        onPress={setMonth}
      />
      {month && (
        <Choices
          label={t("editor.access.day")}
          options={upTo(new Date(Date.UTC(2000, month, 0)).getUTCDate())}
          name={String}
          value={month === chosenMonth ? chosenDay : null}
          onPress={(day) => onChoose(`${pad(month)}-${pad(day)}`)}
        />
      )}
    </Sheet>
  );
}
