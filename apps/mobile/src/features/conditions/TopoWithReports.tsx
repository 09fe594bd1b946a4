import type { Canyon } from "@canyon-topo/core";
import { type ReactElement, useMemo } from "react";
import { TopoTab } from "@/features/topo/TopoTab";
import { ShortReport } from "./ShortReport";
import { useReports } from "./useReports";

/** The topo, with each report about an obstacle at that obstacle. */
export function TopoWithReports({ canyon }: { canyon: Canyon }): ReactElement {
  const { reports } = useReports(canyon);
  const counts = useMemo(() => {
    const byObstacle = new Map<string, number>();
    for (const { obstacleId: id } of reports) if (id) byObstacle.set(id, (byObstacle.get(id) ?? 0) + 1);
    return byObstacle;
  }, [reports]);
  const render = (id: string): ReactElement[] =>
    reports
      .filter(({ obstacleId }) => obstacleId === id)
      .map((report) => <ShortReport key={report.id} report={report} />);
  return <TopoTab canyon={canyon} reports={{ counts, render }} />;
}
