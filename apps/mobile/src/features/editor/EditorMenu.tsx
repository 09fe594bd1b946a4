import { mdiDeleteOutline, mdiDotsVertical, mdiEyeOffOutline, mdiRestore } from "@mdi/js";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useWords } from "@/i18n/words";
import { IconButton } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { goBack } from "@/ui/Screen";
import { Confirm, Sheet } from "@/ui/Sheet";
import { useDraft, useEditor } from "./draft/useDraft";
import { ConfirmRemoval } from "./sending/ConfirmRemoval";

export function EditorMenu({ onUnpublish }: { onUnpublish(): void }): ReactElement {
  const { t } = useWords();
  const editor = useEditor();
  const status = useDraft(({ base }) => base?.status);
  const unsent = useDraft((draft) => draft.unsent);
  const [open, setOpen] = useState<"menu" | "discard" | "unpublish" | "delete" | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <IconButton icon={mdiDotsVertical} label={t("editor.menu.title")} onPress={() => setOpen("menu")} />
      {open === "menu" && (
        <Sheet title={t("editor.menu.title")} onClose={close}>
          <View>
            {status && unsent && (
              <ListItem
                icon={mdiRestore}
                title={t("editor.discard.action")}
                onPress={() => setOpen("discard")}
              />
            )}
            {status === "published" && (
              <ListItem
                icon={mdiEyeOffOutline}
                title={t("editor.unpublish.action")}
                onPress={() => setOpen("unpublish")}
              />
            )}
            <ListItem
              danger
              icon={mdiDeleteOutline}
              title={t("common.delete")}
              onPress={() => setOpen("delete")}
            />
          </View>
        </Sheet>
      )}
      {open === "unpublish" && (
        <Confirm
          title={t("editor.unpublish.title")}
          body={t("editor.unpublish.body")}
          action={t("editor.unpublish.action")}
          onClose={close}
          onConfirm={() => {
            close();
            onUnpublish();
          }}
        />
      )}
      {(open === "discard" || open === "delete") && (
        <ConfirmRemoval
          what={open === "discard" ? "changes" : status ? "canyon" : "draft"}
          canyonId={editor.draft().canyonId}
          name={editor.draft().content.name}
          onClose={close}
          onRemoved={open === "delete" && status ? () => router.dismissTo("/contributions") : goBack}
        />
      )}
    </>
  );
}
