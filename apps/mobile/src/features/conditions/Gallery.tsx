import { type Canyon, placedReportListSchema } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { path, request } from "@/api/request";
import { useWords } from "@/i18n/words";
import { Card } from "@/ui/layout";
import { Photos } from "./Photos";
import { useShown } from "./useReports";

const MOST_SHOWN = 12;

/** The newest photos. Absent with no signal: downloads hold none. */
export function Gallery({ canyon }: { canyon: Canyon }): ReactElement | null {
  const { t, dates } = useWords();
  const { data } = useQuery({
    queryKey: ["reports", canyon.id, "photos"],
    queryFn: ({ signal }) => {
      const options = { query: { limit: MOST_SHOWN }, signal, token: null };
      return request(path`/canyons/${canyon.id}/photos`, placedReportListSchema, options);
    },
    enabled: canyon.status === "published",
    meta: { isPublic: true },
  });
  const photos = useShown(data?.reports ?? []).flatMap(({ photos, authorNickname, visitDate }) =>
    photos.map((photo) => ({ ...photo, caption: `${authorNickname} · ${dates.day(visitDate)}` })),
  );
  if (photos.length === 0) return null;
  return (
    <Card title={t("conditions.photo.gallery")}>
      <Photos photos={photos.slice(0, MOST_SHOWN)} />
    </Card>
  );
}
