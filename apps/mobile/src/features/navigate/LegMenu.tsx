import { type Canyon, SEGMENTS } from "@canyon-topo/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Row } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { LegItem } from "./LegItem";
import { endOuting, type Leg, navigation, switchLeg } from "./outing";

/** Ends on the canyon's conditions, where what the party saw can be reported. */
export async function finishOuting(canyonId: string): Promise<void> {
  const ended = endOuting();
  router.dismissTo(`/canyon/${canyonId}?tab=conditions`);
  await ended;
}

export function LegMenu({ canyon, onClose }: { canyon: Canyon; onClose(): void }): ReactElement {
  const { t } = useWords();
  const chosen = navigation.use();
  const choose = (leg: Leg): void => {
    onClose();
    void attempt(() => switchLeg(leg));
  };
  return (
    <Sheet
      title={canyon.name}
      onClose={onClose}
      footer={
        <Button
          danger
          label={t("navigate.menu.end")}
          onPress={() => attempt(() => finishOuting(canyon.id))}
        />
      }
    >
      <View>
        {(["departureParking", "arrivalParking", ...SEGMENTS] as const).map((leg) => (
          <LegItem key={leg} canyon={canyon} leg={leg} onPress={choose} />
        ))}
      </View>
      <Row>
        {(["voice", "keepAwake"] as const).map((option) => (
          <Chip
            key={option}
            label={t(`navigate.menu.${option}`)}
            selected={chosen[option]}
            onPress={() => attempt(() => navigation.update({ [option]: !chosen[option] }))}
          />
        ))}
      </Row>
    </Sheet>
  );
}
