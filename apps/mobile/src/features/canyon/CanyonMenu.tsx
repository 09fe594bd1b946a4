import { type Canyon, mayEdit, type Track } from "@canyon-topo/core";
import {
  mdiAccountAlertOutline,
  mdiDotsVertical,
  mdiFileExportOutline,
  mdiFlagOutline,
  mdiPencilOutline,
  mdiPhoneAlert,
  mdiShareVariant,
} from "@mdi/js";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useUser } from "@/api/session";
import { absoluteUrl } from "@/api/transfer";
import { requireSignIn } from "@/features/account/requireSignIn";
import { FlagSheet } from "@/features/moderation/FlagSheet";
import { useWords } from "@/i18n/words";
import { shareFile } from "@/platform/shareFile";
import { shareText } from "@/platform/shareText";
import { toast } from "@/platform/toast";
import { attempt } from "@/ui/attempt";
import { IconButton } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { Sheet } from "@/ui/Sheet";

type Complaint = "canyon" | "author";

export function CanyonMenu({ canyon }: { canyon: Canyon }): ReactElement {
  const { t, measures } = useWords();
  const user = useUser();
  const [isOpen, setOpen] = useState(false);
  const [complaint, setComplaint] = useState<Complaint | null>(null);
  const { authorId, authorNickname: nickname } = canyon;
  const mayComplain = canyon.status === "published" && user?.id !== authorId;

  const open = (screen: "edit" | "emergency"): void => {
    setOpen(false);
    router.push(`/${screen}/${canyon.id}`);
  };
  const complain = (kind: Complaint) => async (): Promise<void> => {
    setOpen(false);
    if (await requireSignIn()) setComplaint(kind);
  };
  const endComplaint = (): void => setComplaint(null);
  // The sheet stays open under the system's own: iOS drops one that is presented while another closes.
  const share = async (): Promise<void> => {
    if ((await shareText(absoluteUrl(`/canyon/${canyon.id}`))) === "copied") toast(t("detail.linkCopied"));
  };
  // Written on the device, so that it works with no signal.
  const exportGpx = async (track?: Track): Promise<void> => {
    const { gpxFileName, writeGpx } = await import("@canyon-topo/core/gpx");
    await shareFile({
      name: gpxFileName(canyon.name, track?.segment),
      content: writeGpx(track ? { name: canyon.name, tracks: [track] } : canyon, t),
      mimeType: "application/gpx+xml",
      uti: "com.topografix.gpx",
    });
  };
  return (
    <>
      <IconButton icon={mdiDotsVertical} label={t("detail.more")} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={canyon.name} onClose={() => setOpen(false)}>
          <View>
            <ListItem
              danger
              icon={mdiPhoneAlert}
              title={t("emergency.title")}
              detail={t("emergency.menuDetail")}
              onPress={() => open("emergency")}
            />
            {mayEdit(canyon, user) && (
              <ListItem icon={mdiPencilOutline} title={t("common.edit")} onPress={() => open("edit")} />
            )}
            {canyon.status === "published" && (
              <ListItem icon={mdiShareVariant} title={t("detail.share")} onPress={() => attempt(share)} />
            )}
            <ListItem
              icon={mdiFileExportOutline}
              title={t("detail.gpx.outing")}
              detail={t("detail.gpx.outingDetail")}
              onPress={() => attempt(exportGpx)}
            />
            {canyon.tracks.map((track) => (
              <ListItem
                key={track.segment}
                icon={mdiFileExportOutline}
                title={t(`detail.gpx.${track.segment}`)}
                detail={measures.distance(track.lengthM)}
                onPress={() => attempt(() => exportGpx(track))}
              />
            ))}
            {mayComplain && (
              <ListItem
                icon={mdiFlagOutline}
                title={t("moderation.flag.canyon")}
                onPress={complain("canyon")}
              />
            )}
            {mayComplain && nickname !== null && (
              <ListItem
                icon={mdiAccountAlertOutline}
                title={t("moderation.flag.user", { nickname })}
                onPress={complain("author")}
              />
            )}
          </View>
        </Sheet>
      )}
      {complaint === "author" && authorId && nickname ? (
        <FlagSheet
          target={{ targetType: "user", targetId: authorId }}
          title={t("moderation.flag.user", { nickname })}
          onClose={endComplaint}
        />
      ) : null}
      {complaint === "canyon" && (
        <FlagSheet
          target={{ targetType: "canyon", targetId: canyon.id }}
          title={t("moderation.flag.canyon")}
          onClose={endComplaint}
        />
      )}
    </>
  );
}
