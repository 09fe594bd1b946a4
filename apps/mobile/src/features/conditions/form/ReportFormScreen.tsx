import { contributionsSchema } from "@canyon-topo/core";
import { mdiNoteOffOutline } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { isTemporary } from "@/api/failure";
import { request } from "@/api/request";
import { session } from "@/api/session";
import { useCanyon } from "@/features/canyon/useCanyon";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { outbox, outboxPhotos, type Written } from "@/features/outbox/outbox";
import { useWords } from "@/i18n/words";
import { Screen } from "@/ui/Screen";
import { Empty, Failed, Loading } from "@/ui/states";
import { asWritten } from "../asWritten";
import { loadReports, useReportCopies } from "../reportCopies";
import { ReportForm } from "./ReportForm";

/** One of the person's own reports, from the device if it is there. */
async function findOwn(
  canyonId: string,
  id: string,
  canyonName: string | undefined,
): Promise<Written | null> {
  const { token, user } = session.get();
  const waiting = outbox.read()[id];
  if (waiting) {
    if (waiting.author && waiting.author.id !== user?.id) return null;
    // Read now: the outbox may send the report, and drop its files, while the form is open.
    const reading = waiting.photos.map(async (photo) => ({
      ...photo,
      data: await outboxPhotos.read(photo.id),
    }));
    return { ...waiting, photos: await Promise.all(reading), onServer: "yes" };
  }
  await loadReports(canyonId);
  const kept = useReportCopies.getState()[canyonId]?.reports.find((report) => report.id === id);
  if (kept && canyonName) return kept.authorId === user?.id ? asWritten({ ...kept, canyonName }) : null;
  if (!token) return null;
  const report = (await request("/me/contributions", contributionsSchema)).reports.find(
    (each) => each.id === id,
  );
  return report ? asWritten(report) : null;
}

export function ReportFormScreen(): ReactElement {
  const { t } = useWords();
  const params = useLocalSearchParams<{ canyonId: string; edit?: string }>();
  const canyonId = params.canyonId.toLowerCase();
  const view = useCanyon(canyonId);
  // The catalogue's name is enough to write a report on a canyon that is not on the device.
  const listedName = useCatalogue(({ canyons }) => canyons.index.get(canyonId)?.name);
  const name = view.canyon?.name ?? listedName;
  const original = useQuery({
    queryKey: ["report-to-edit", params.edit],
    queryFn: () => findOwn(canyonId, params.edit ?? "", name),
    enabled: params.edit !== undefined,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    // It must outlast the sign-in that saving may ask for.
    meta: { isPublic: true },
  });
  const canyonName = params.edit ? original.data?.canyonName : name;
  if (canyonName !== undefined) {
    const obstacles = view.canyon?.obstacles ?? [];
    return (
      <ReportForm
        canyonId={canyonId}
        canyonName={canyonName}
        obstacles={obstacles}
        original={original.data ?? undefined}
      />
    );
  }
  const { error, retry } = params.edit
    ? { ...original, retry: original.refetch }
    : { ...view, retry: view.refresh };
  return (
    <Screen title={t(params.edit ? "reportForm.editTitle" : "conditions.write")}>
      {isTemporary(error) ? (
        <Failed error={error} onRetry={retry} />
      ) : error || original.data === null ? (
        <Empty
          icon={mdiNoteOffOutline}
          title={t(params.edit ? "reportForm.notFound" : "detail.gone.title")}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
