import type { PlacedReport } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { outbox } from "@/features/outbox/outbox";
import { PendingCard } from "@/features/outbox/PendingCard";
import { usePending } from "@/features/outbox/usePending";
import { ReportCard } from "./ReportCard";

/** What waits on this device, then the person's own reports from the server, hidden ones too. */
export function OwnReports({ reports }: { reports: readonly PlacedReport[] }): ReactElement {
  const waiting = outbox.use();
  return (
    <>
      {usePending().map((item) => (
        <PendingCard key={item.id} away item={item} />
      ))}
      {reports.map((report) => !waiting[report.id] && <ReportCard key={report.id} away report={report} />)}
    </>
  );
}
