import type { Canyon } from "@canyon-topo/core";
import { mdiArrowRight, mdiCheck } from "@mdi/js";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { finishOuting } from "./LegMenu";
import { legAfter } from "./legs";
import { continueTo, type Leg } from "./outing";

/** Leads from one leg to the next, and from the last to the end of the outing. */
export function NextLegButton({
  canyon,
  leg,
  isDue,
}: {
  canyon: Canyon;
  leg: Leg;
  isDue: boolean;
}): ReactElement {
  const { t } = useWords();
  const next = legAfter(leg, canyon);
  return (
    <Button
      mode={isDue ? "filled" : "text"}
      icon={next ? mdiArrowRight : mdiCheck}
      label={t(`navigate.next.${next ?? "finish"}`)}
      onPress={() => attempt(() => (next ? continueTo(next) : finishOuting(canyon.id)))}
    />
  );
}
