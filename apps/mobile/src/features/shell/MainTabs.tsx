import { mdiAccount, mdiCloudDownload, mdiMagnify, mdiMap } from "@mdi/js";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { useIsWide } from "@/ui/useIsWide";

const TABS = [
  ["index", mdiMagnify],
  ["map", mdiMap],
  ["offline", mdiCloudDownload],
  ["you", mdiAccount],
] as const;

/** A bar under the thumb on a phone, a rail at the side on a laptop. */
export function MainTabs(): ReactElement {
  const isRail = useIsWide();
  const sceneStyle = { backgroundColor: useTheme().palette.background };
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle, tabBarPosition: isRail ? "left" : "bottom" }}
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
    >
      {TABS.map(([name]) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const current = state.routes[state.index]?.name;
  const frame = isRail
    ? { width: 96 + insets.left, paddingLeft: insets.left, paddingTop: insets.top + 16 }
    : { ...styles.bar, paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={{ backgroundColor: palette.bar }}>
      <View role="tablist" style={frame}>
        {TABS.map(([name, icon]) => (
          <Pressable
            key={name}
            role="tab"
            aria-selected={name === current}
            // A tab comes back as it was left, with the filters in its address.
            onPress={() =>
              navigation.navigate(name, state.routes.find((route) => route.name === name)?.params)
            }
            style={[styles.tab, !isRail && styles.shared]}
          >
            {({ pressed }) => (
              <>
                <View
                  style={[
                    styles.pill,
                    (name === current || pressed) && { backgroundColor: palette.selected },
                  ]}
                >
                  <Icon path={icon} />
                </View>
                <Text
                  variant="labelMedium"
                  maxFontSizeMultiplier={1.3}
                  style={{ maxWidth: "100%", fontWeight: name === current ? "700" : "400" }}
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: { alignItems: "center", gap: 2, paddingVertical: 9 },
  shared: { flex: 1 },
  pill: { width: 60, height: 32, borderRadius: 16, alignItems: "center", justifyContent: "center" },
});
