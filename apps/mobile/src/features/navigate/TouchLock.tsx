import { mdiLock } from "@mdi/js";
import { memo, type ReactElement, useState } from "react";
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/i18n/words";
import { Overlay } from "@/platform/Overlay";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

/** Longer than a drop of water or a brush against a wetsuit. */
const HOLD_MS = 1200;

/** Leaves the screen in view but deaf to touches and to the back button, until a long press. */
export const TouchLock = memo(function TouchLock({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [isLocked, setLocked] = useState(false);
  const unlock = (): void => setLocked(false);
  return (
    <>
      <Button icon={mdiLock} label={t("navigate.lock.lock")} onPress={() => setLocked(true)} style={style} />
      {isLocked && (
        <Overlay label={t("navigate.lock.lock")}>
          <View style={styles.glass}>
            <Pressable
              role="button"
              delayLongPress={HOLD_MS}
              onLongPress={unlock}
              accessibilityActions={[{ name: "activate" }]}
              onAccessibilityAction={unlock}
              style={[
                styles.bar,
                { backgroundColor: palette.text, paddingBottom: bottom, minHeight: 68 + bottom },
              ]}
            >
              {({ pressed }) => (
                <>
                  <Icon path={mdiLock} color={palette.background} />
                  <Text
                    variant="titleMedium"
                    selectable={false}
                    style={[styles.label, { color: palette.background }]}
                  >
                    {t(pressed ? "navigate.lock.holding" : "navigate.lock.unlock")}
                  </Text>
                </>
              )}
            </Pressable>
          </View>
        </Overlay>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  glass: { flex: 1, justifyContent: "flex-end" },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingHorizontal: 16,
  },
  label: { flexShrink: 1 },
});
