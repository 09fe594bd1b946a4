import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { readingColumn } from "./layout";
import { Text } from "./Text";
import { TOUCH_TARGET, useTheme } from "./theme";

type Props<Tab> = {
  tabs: readonly Tab[];
  current: Tab;
  name(tab: Tab): string;
  onChange(tab: NoInfer<Tab>): void;
};

/** Shares the width, and scrolls sideways when the names do not fit. */
export function TopTabs<Tab extends string>({ tabs, current, name, onChange }: Props<Tab>): ReactElement {
  const { palette } = useTheme();
  return (
    <View style={[styles.bar, { borderColor: palette.line }]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={readingColumn}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <TouchableRipple
            key={tab}
            role="tab"
            aria-selected={tab === current}
            onPress={() => onChange(tab)}
            style={styles.tab}
          >
            <View style={[styles.underline, tab === current && { borderColor: palette.primary }]}>
              <Text
                variant="labelLarge"
                style={[styles.name, { color: tab === current ? palette.primary : palette.muted }]}
              >
                {name(tab)}
              </Text>
            </View>
          </TouchableRipple>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: 2 },
  tab: { flexGrow: 1, minWidth: TOUCH_TARGET, alignItems: "center", paddingHorizontal: 3 },
  underline: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: 3,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: "transparent",
  },
  name: { fontSize: 14.5 },
});
