import type { PlacedReport } from "@canyon-topo/core";
import { mdiChevronLeft, mdiChevronRight, mdiImageOffOutline } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Image, Pressable, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { send } from "@/api/request";
import { absoluteUrl } from "@/api/transfer";
import { outboxPhotos, type ReportPhoto } from "@/features/outbox/outbox";
import { useWords } from "@/i18n/words";
import { IconButton } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Muted, Row } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { useTheme } from "@/ui/theme";

/** The photo of a hidden report is private: only a request with the session's token gets it. */
export type ShownPhoto = ReportPhoto & { caption?: string; isPrivate?: boolean };

export const photosOf = ({ photos, state }: PlacedReport): ShownPhoto[] =>
  photos.map((photo) => ({ ...photo, isPrivate: state === "hidden" }));

async function readBase64(id: string, address: string | undefined): Promise<string | null> {
  if (!address) return (await outboxPhotos.read(id)) ?? null;
  const { bytes } = await send(address);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

function Picture({
  photo,
  full,
  style,
}: {
  photo: ShownPhoto;
  full?: boolean;
  style: ViewStyle;
}): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  const address = full ? photo.url : photo.thumbnailUrl;
  const publicUri = address && !photo.isPrivate ? absoluteUrl(address) : undefined;
  const read = useQuery({
    queryKey: ["photo", photo.id, address],
    queryFn: () => readBase64(photo.id, address),
    enabled: !publicUri && !photo.data,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  const data = photo.data ?? read.data;
  const uri = publicUri ?? (data ? `data:image/jpeg;base64,${data}` : undefined);
  const isMissing = uri ? uri === failedUri : read.isFetched;
  return (
    <View style={[styles.frame, { backgroundColor: palette.bar }, style]}>
      {isMissing && <Icon path={mdiImageOffOutline} color={palette.muted} />}
      {isMissing && full && <Muted>{t("conditions.photo.unavailable")}</Muted>}
      {uri && !isMissing && (
        <Image
          source={{ uri }}
          resizeMode={full ? "contain" : "cover"}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function Thumbnail({ photo }: { photo: ShownPhoto }): ReactElement {
  return <Picture photo={photo} style={styles.thumbnail} />;
}

/** Thumbnails. A tap opens one large. */
export function Photos({ photos }: { photos: readonly ShownPhoto[] }): ReactElement | null {
  const { t } = useWords();
  const { height } = useWindowDimensions();
  const [openIndex, setOpenIndex] = useState(-1);
  if (photos.length === 0) return null;
  const open = photos[openIndex];
  const nameOf = (index: number): string =>
    t("conditions.photo.name", { number: index + 1, total: photos.length });
  const step = (by: number): void => setOpenIndex((openIndex + by + photos.length) % photos.length);
  return (
    <Row>
      {photos.map((photo, index) => (
        <Pressable
          key={photo.url ?? photo.id}
          role="button"
          aria-label={nameOf(index)}
          onPress={() => setOpenIndex(index)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Thumbnail photo={photo} />
        </Pressable>
      ))}
      {open && (
        <Sheet
          title={nameOf(openIndex)}
          onClose={() => setOpenIndex(-1)}
          footer={
            photos.length > 1 && (
              <>
                <IconButton
                  icon={mdiChevronLeft}
                  label={t("conditions.photo.previous")}
                  onPress={() => step(-1)}
                />
                <IconButton
                  icon={mdiChevronRight}
                  label={t("conditions.photo.next")}
                  onPress={() => step(1)}
                />
              </>
            )
          }
        >
          <Picture full photo={open} style={{ height: height * 0.58 }} />
          {open.caption ? <Muted>{open.caption}</Muted> : null}
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", gap: 8, borderRadius: 10, overflow: "hidden" },
  thumbnail: { width: 92, height: 92 },
  pressed: { opacity: 0.6 },
});
