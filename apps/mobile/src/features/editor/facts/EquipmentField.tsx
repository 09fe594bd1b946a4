import { mdiPlus } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Chip } from "@/ui/Chip";
import { Row } from "@/ui/layout";
import { TextField } from "@/ui/TextField";
import { useField } from "../draft/useDraft";

const USUAL = ["helmet", "harness", "wetsuit", "sling", "boltKit", "headTorch"] as const;

export function EquipmentField(): ReactElement {
  const { t } = useWords();
  const [items, setItems] = useField("equipment");
  const offered = USUAL.map((item) => t(`editor.equipment.${item}`)).filter((item) => !items.includes(item));
  return (
    <View>
      <TextField
        multiline
        numberOfLines={Math.min(Math.max(items.length, 2), 12)}
        label={t("editor.part.equipment")}
        help={t("editor.equipment.help")}
        value={items.join("\n")}
        onChangeText={(text) => setItems(text ? text.split("\n") : [])}
      />
      <Row style={styles.offers}>
        {offered.map((item) => (
          <Chip
            key={item}
            role="button"
            icon={mdiPlus}
            label={item}
            onPress={() => setItems([...items.filter((line) => line.trim()), item])}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ offers: { rowGap: 0 } });
