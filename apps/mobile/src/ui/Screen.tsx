import { mdiArrowLeft } from "@mdi/js";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/i18n/words";
import { Footer } from "@/platform/toast";
import { IconButton } from "./Button";
import { Muted, readingColumn } from "./layout";
import { Text } from "./Text";
import { useTheme } from "./theme";

type Props = {
  title?: string;
  subtitle?: string | null;
  /** One of the four main tabs: it has no way back, and the tab bar clears the home bar. */
  main?: boolean;
  /** The header and footer span a laptop's screen, for screens with two panes. */
  wide?: boolean;
  actions?: ReactNode;
  /** Stays in reach of the thumb, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen opened from a link has nothing behind it, so back leads to Search. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Screen({ title, subtitle, main, wide, actions, footer, children }: Props): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const column = !wide && readingColumn;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room that was left for it is not needed.
      keyboardVerticalOffset={main ? 0 : -insets.bottom}
      role="main"
      style={[
        styles.fill,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {title !== undefined && (
        <View style={[styles.header, column]}>
          {!main && <IconButton icon={mdiArrowLeft} label={t("common.back")} onPress={goBack} />}
          <View style={[styles.fill, main && styles.mainTitle]}>
            <Text
              variant={main ? "headlineSmall" : "titleLarge"}
              role="heading"
              aria-level={1}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Muted small numberOfLines={2}>
                {subtitle}
              </Muted>
            ) : null}
          </View>
          {actions}
        </View>
      )}
      <View style={styles.fill}>{children}</View>
      <View
        style={[
          !main && { paddingBottom: insets.bottom },
          footer ? [styles.footer, { backgroundColor: palette.card, borderColor: palette.line }] : null,
        ]}
      >
        {footer ? <Footer style={[styles.footerContent, column]}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingHorizontal: 4,
    paddingVertical: 4,
  },
  mainTitle: { paddingLeft: 12 },
  footer: { borderTopWidth: 1 },
  footerContent: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
