import { mdiClose, mdiMagnify, mdiTuneVariant } from "@mdi/js";
import { memo, type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useWords } from "@/i18n/words";
import { IconButton } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { readingColumn } from "@/ui/layout";
import { useTheme } from "@/ui/theme";
import { FilterSheet } from "./FilterSheet";
import { activeFilters } from "./filterNames";
import { setFilters, useFilters, useFiltersInAddress } from "./filters";
import { sortByDistance } from "./whereabouts";

const QUICK = ["downloaded", "favourites"] as const;

/** The search box and the filters, on Search and on the Map. */
export function FilterBar(): ReactElement {
  useFiltersInAddress();
  return (
    <View style={readingColumn}>
      <SearchBox />
      <FilterChips />
    </View>
  );
}

/** Apart from the chips, so that a key draws nothing else before it shows. */
const SearchBox = memo(function SearchBox(): ReactElement {
  const { t } = useWords();
  const { palette, fonts } = useTheme();
  const text = useFilters(({ q }) => q ?? "");
  return (
    <View style={[styles.box, { backgroundColor: palette.bar }]}>
      <View style={styles.glass}>
        <Icon path={mdiMagnify} color={palette.muted} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={t("search.placeholder")}
        placeholder={t("search.placeholder")}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={(q) => setFilters({ q })}
        maxLength={200}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: palette.text, fontFamily: fonts.bodyLarge.fontFamily }]}
      />
      {text ? (
        <IconButton
          icon={mdiClose}
          label={t("search.clearText")}
          onPress={() => setFilters({ q: undefined })}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
});

const FilterChips = memo(function FilterChips(): ReactElement {
  const words = useWords();
  const { t } = words;
  const filters = useFilters(useShallow(({ q: _, ...chosen }) => chosen));
  const [isOpen, setOpen] = useState(false);
  const active = activeFilters(filters, words);
  const isByDistance = filters.sort === "distance";
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip role="button" icon={mdiTuneVariant} label={t("search.filters")} onPress={() => setOpen(true)} />
        {active.map(({ name, label }) => (
          <Chip key={name} selected label={label} onPress={() => setFilters({ [name]: undefined })} />
        ))}
        <Chip
          label={t("search.sort.distance")}
          selected={isByDistance}
          onPress={isByDistance ? () => setFilters({ sort: undefined }) : sortByDistance}
        />
        {QUICK.map((name) => (
          <Chip
            key={name}
            label={t(`search.only.${name}`)}
            selected={filters[name]}
            onPress={() => setFilters({ [name]: !filters[name] })}
          />
        ))}
      </ScrollView>
      {isOpen && <FilterSheet onClose={() => setOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  box: { justifyContent: "center", borderRadius: 28, marginHorizontal: 16, marginTop: 14 },
  glass: { position: "absolute", left: 16, pointerEvents: "none" },
  input: { minHeight: 52, borderRadius: 28, paddingHorizontal: 50, fontSize: 17 },
  clear: { position: "absolute", right: 4 },
  chips: { gap: 8, paddingHorizontal: 16, paddingVertical: 6 },
});
