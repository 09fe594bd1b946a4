import type { Obstacle, PlacedReport } from "@canyon-topo/core";
import { mdiEyeOffOutline } from "@mdi/js";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { Card } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { photosOf } from "./Photos";
import { ReportBody } from "./ReportBody";
import { ReportMenu } from "./ReportMenu";

type Props = {
  report: PlacedReport;
  obstacles?: readonly Obstacle[];
  /** Away from its canyon, it is headed by the canyon's name. */
  away?: boolean;
  isNew?: boolean;
};

export function ReportCard({ report, obstacles, away, isNew }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Card>
      <ReportBody
        observation={report}
        heading={away ? report.canyonName : report.authorNickname}
        photos={photosOf(report)}
        obstacles={obstacles}
        isNew={isNew}
        menu={<ReportMenu report={report} />}
      />
      {report.hiddenBy && (
        <Notice
          icon={mdiEyeOffOutline}
          title={t("conditions.hidden.title")}
          text={t(`conditions.hidden.${report.hiddenBy}`, { reason: report.moderationReason ?? "" })}
        />
      )}
    </Card>
  );
}
