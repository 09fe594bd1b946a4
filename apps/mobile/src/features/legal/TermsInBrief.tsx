import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Muted, Row } from "@/ui/layout";

/** What signing in agrees to. */
export function TermsInBrief(): ReactElement {
  const { t } = useWords();
  return (
    <View>
      <Muted>{t("legal.inBrief")}</Muted>
      <Row style={styles.links}>
        <Button mode="text" label={t("legal.terms.title")} onPress={() => router.push("/legal/terms")} />
        <Button mode="text" label={t("legal.privacy.title")} onPress={() => router.push("/legal/privacy")} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ links: { gap: 0, marginLeft: -13 } });
