import { MAX_PHOTO_BYTES, MAX_PHOTOS, PHOTO_SIDE_PX } from "@canyon-topo/core";
import { mdiClose, mdiImagePlusOutline } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ReportPhoto } from "@/features/outbox/outbox";
import { useWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { pickPhotos } from "@/platform/photos";
import type { ChosenPhoto } from "@/platform/photos.types";
import { attempt } from "@/ui/attempt";
import { Button, IconButton } from "@/ui/Button";
import { Row } from "@/ui/layout";
import { FieldLabel, FieldNote } from "@/ui/TextField";
import { useTheme } from "@/ui/theme";
import { Thumbnail } from "../Photos";

type Props = {
  photos: ReportPhoto[];
  onAdd(photo: ReportPhoto): Promise<void>;
  onRemove(photo: ReportPhoto): void;
  isAdding: boolean;
  onAdding(isAdding: boolean): void;
};

async function shrinkToFit(photo: ChosenPhoto): Promise<string> {
  const data = await photo.shrink(PHOTO_SIDE_PX);
  // Only a picture that is mostly noise stays so heavy.
  return data.length * 0.75 > MAX_PHOTO_BYTES ? photo.shrink(PHOTO_SIDE_PX / 2) : data;
}

export function PhotosField({ photos, onAdd, onRemove, isAdding, onAdding }: Props): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const [problems, setProblems] = useState<string[]>([]);

  const add = async (): Promise<void> => {
    let room = MAX_PHOTOS - photos.length;
    const chosen = await pickPhotos(room);
    const found: string[] = [];
    onAdding(true);
    // One at a time: a camera's photo takes 50 MB or more while it is open.
    for (const photo of chosen) {
      const data = room > 0 && (await shrinkToFit(photo).catch(() => null));
      if (!data) {
        found.push(
          t(room > 0 ? "reportForm.photos.notImage" : "reportForm.photos.tooMany", {
            name: photo.name,
            most: MAX_PHOTOS,
          }),
        );
        continue;
      }
      await onAdd({ id: newId(), data });
      room--;
    }
    setProblems(found);
    onAdding(false);
  };
  return (
    <View style={styles.field}>
      <FieldLabel>{t("reportForm.photos.label")}</FieldLabel>
      {photos.length > 0 && (
        <Row style={styles.photos}>
          {photos.map((photo, index) => (
            <View key={photo.id}>
              <Thumbnail photo={photo} />
              <IconButton
                icon={mdiClose}
                label={t("reportForm.photos.remove", { number: index + 1 })}
                onPress={() => onRemove(photo)}
                style={[styles.remove, { backgroundColor: palette.card, borderColor: palette.background }]}
              />
            </View>
          ))}
        </Row>
      )}
      {photos.length < MAX_PHOTOS && (
        <Button
          icon={mdiImagePlusOutline}
          label={t("reportForm.photos.add")}
          busy={isAdding}
          onPress={() => attempt(add)}
        />
      )}
      <FieldNote error={problems.join("\n")} help={t("reportForm.photos.help", { most: MAX_PHOTOS })} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  photos: { columnGap: 16, paddingTop: 8 },
  remove: { position: "absolute", top: -14, right: -14, borderWidth: 5 },
});
