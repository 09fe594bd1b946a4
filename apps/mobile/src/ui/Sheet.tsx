import { mdiClose } from "@mdi/js";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/i18n/words";
import { Overlay } from "@/platform/Overlay";
import { Button, IconButton } from "./Button";
import { FormScroll } from "./FormScroll";
import { Row } from "./layout";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { useIsWide } from "./useIsWide";

type Props = {
  title: string;
  /** Left out, only the sheet's own buttons close it. */
  onClose?(): void;
  footer?: ReactNode;
  /** The content is a list that scrolls by itself, from edge to edge. The sheet then takes all the height it can. */
  holdsList?: boolean;
  children: ReactNode;
};

/** At the bottom of a phone, in the middle of a laptop. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, holdsList, children }: Props): ReactElement {
  const { t } = useWords();
  const { palette, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Overlay label={title} onBack={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isWide ? 0 : -insets.bottom}
        style={[
          styles.stage,
          isWide && styles.wideStage,
          { backgroundColor: colors.backdrop, paddingTop: insets.top + 24 },
        ]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
          onPress={onClose}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.wideSheet,
            holdsList && styles.tall,
            { backgroundColor: palette.card, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="titleLarge" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            {onClose && <IconButton icon={mdiClose} label={t("common.close")} onPress={onClose} />}
          </View>
          {holdsList ? children : <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>}
          {footer ? <Row style={styles.footer}>{footer}</Row> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

type ConfirmProps = {
  title: string;
  body: string;
  action: string;
  busy?: boolean;
  onConfirm(): void;
  onClose(): void;
};

/** Asks before something that cannot be undone. */
export function Confirm({ title, body, action, busy, onConfirm, onClose }: ConfirmProps): ReactElement {
  const { t } = useWords();
  const footer = (
    <>
      <Button mode="text" label={t("common.cancel")} onPress={onClose} />
      <Button mode="filled" danger label={action} busy={busy} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text variant="bodyLarge">{body}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  // A browser gives it the focus as the sheet opens, and would draw a ring around the whole screen.
  backdrop: { outlineStyle: "solid", outlineWidth: 0 },
  wideStage: { justifyContent: "center" },
  sheet: { width: "100%", maxWidth: 560, flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  tall: { flex: 1, overflow: "hidden" },
  wideSheet: { borderRadius: 24, marginBottom: 24 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingLeft: 20,
    paddingRight: 8,
    paddingTop: 4,
  },
  title: { flex: 1, minWidth: 0 },
  body: { paddingHorizontal: 20, paddingBottom: 20, gap: 14 },
  footer: { justifyContent: "flex-end", paddingHorizontal: 20, paddingBottom: 16, paddingTop: 4 },
});
