import type { Canyon } from "@canyon-topo/core";
import { mdiTextLong } from "@mdi/js";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { Page } from "@/ui/layout";
import { Empty } from "@/ui/states";
import { Markdown } from "./Markdown";

export function DescriptionTab({ canyon }: { canyon: Canyon }): ReactElement {
  const { t } = useWords();
  if (!canyon.descriptionMd) {
    return (
      <Empty
        icon={mdiTextLong}
        title={t("detail.noDescription.title")}
        body={t("detail.noDescription.body")}
      />
    );
  }
  return (
    <Page>
      <Markdown source={canyon.descriptionMd} />
    </Page>
  );
}
