import { type Canyon, formatDuration } from "@canyon-topo/core";
import { mdiMinus, mdiPlus, mdiShareVariant } from "@mdi/js";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { NoCanyon } from "@/features/canyon/NoCanyon";
import { useCanyon } from "@/features/canyon/useCanyon";
import { today } from "@/i18n/dates";
import { useWords } from "@/i18n/words";
import { Button, IconButton } from "@/ui/Button";
import { DateField } from "@/ui/DateField";
import { Card, Muted, Page } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { FieldLabel, TextField } from "@/ui/TextField";
import { shareMessage } from "./share";
import { deadlineOf, firstPlan, STEP_MIN, type TripPlan, tripPlanMessage } from "./tripPlan";

export function TripPlanScreen(): ReactElement {
  const view = useCanyon(useLocalSearchParams<{ id: string }>().id.toLowerCase());
  return view.canyon ? <PlanForm canyon={view.canyon} /> : <NoCanyon view={view} />;
}

function PlanForm({ canyon }: { canyon: Canyon }): ReactElement {
  const words = useWords();
  const { t, dates } = words;
  const [plan, setPlan] = useState(() => firstPlan(canyon, Date.now()));
  const change = (changes: Partial<TripPlan>): void => setPlan({ ...plan, ...changes });
  const message = tripPlanMessage(canyon, plan, words);
  const guideTime = canyon.totalMin === null ? t("common.unknown") : formatDuration(canyon.totalMin);
  return (
    <Screen
      title={t("emergency.plan.title")}
      subtitle={canyon.name}
      footer={
        <Button
          mode="filled"
          icon={mdiShareVariant}
          label={t("emergency.plan.share")}
          onPress={() => shareMessage(message)}
          style={styles.fill}
        />
      }
    >
      <Page>
        <Card style={styles.form}>
          <DateField
            label={t("emergency.plan.day")}
            value={today(new Date(plan.startsAt))}
            min={today()}
            onChange={(day) => day && change({ startsAt: new Date(`${day}T08:00:00`).getTime() })}
          />
          <Stepper
            label={t("emergency.plan.startsAt")}
            value={dates.moment(plan.startsAt)}
            onStep={(step) => change({ startsAt: plan.startsAt + step * STEP_MIN * 60_000 })}
          />
          <Stepper
            label={t("emergency.plan.deadline")}
            value={dates.moment(deadlineOf(plan))}
            help={t("emergency.plan.allowed", { allowed: formatDuration(plan.allowedMin), guideTime })}
            isLowest={plan.allowedMin <= STEP_MIN}
            onStep={(step) => change({ allowedMin: plan.allowedMin + step * STEP_MIN })}
          />
          <Stepper
            label={t("emergency.plan.party")}
            value={String(plan.party)}
            isLowest={plan.party <= 1}
            onStep={(step) => change({ party: plan.party + step })}
          />
          <TextField
            label={t("emergency.plan.cars")}
            help={t("emergency.plan.carsHelp")}
            maxLength={200}
            value={plan.cars}
            onChangeText={(cars) => change({ cars })}
          />
        </Card>
        <Card title={t("emergency.plan.preview")}>
          <Text selectable variant="bodyMedium">
            {message}
          </Text>
          <Muted small>{t("emergency.plan.noWatch")}</Muted>
        </Card>
      </Page>
    </Screen>
  );
}

type StepperProps = {
  label: string;
  value: string;
  help?: string;
  isLowest?: boolean;
  onStep(step: -1 | 1): void;
};

function Stepper({ label, value, help, isLowest, onStep }: StepperProps): ReactElement {
  const { t } = useWords();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <View style={styles.fill}>
        <FieldLabel>{label}</FieldLabel>
        <Text variant="headlineSmall" aria-live="polite">
          {value}
        </Text>
        {help ? <Muted small>{help}</Muted> : null}
      </View>
      <IconButton
        icon={mdiMinus}
        label={t("emergency.plan.less", { label })}
        disabled={isLowest}
        onPress={() => onStep(-1)}
      />
      <IconButton icon={mdiPlus} label={t("emergency.plan.more", { label })} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { gap: 16 },
  stepper: { flexDirection: "row", alignItems: "center" },
});
