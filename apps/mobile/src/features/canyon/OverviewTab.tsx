import type { Canyon } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Gallery } from "@/features/conditions/Gallery";
import { LatestReport } from "@/features/conditions/LatestReport";
import { CanyonWarnings } from "@/features/conditions/Warnings";
import { RainCard } from "@/features/weather/RainCard";
import { useWords } from "@/i18n/words";
import { Card, Muted, Page, Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { AccessNotice, AccessTag, isRegulated } from "./access";
import { Facts } from "./Facts";
import { Figures } from "./Figures";
import { GradeHelp } from "./GradeHelp";
import { Nearby } from "./Nearby";
import { TimeCard } from "./TimeCard";

export function OverviewTab({ canyon }: { canyon: Canyon }): ReactElement {
  const { t, dates } = useWords();
  const forbidden = canyon.obstacles.filter(({ hazards }) => hazards.includes("do_not_descend"));
  const edition = t("overview.edition", { version: canyon.version, time: dates.moment(canyon.updatedAt) });
  return (
    <Page style={styles.page}>
      <Row style={styles.top}>
        <GradeHelp grade={canyon} />
        {!isRegulated(canyon) && <AccessTag canyon={canyon} />}
      </Row>
      <AccessNotice canyon={canyon} />
      <CanyonWarnings canyon={canyon} />
      {canyon.damUpstream && <Notice title={t("overview.dam.title")} text={t("overview.dam.body")} />}
      {forbidden.length > 0 && (
        <Notice
          tone="danger"
          text={t("overview.doNotDescend", {
            count: forbidden.length,
            ranks: forbidden.map(({ order }) => order).join(", "),
          })}
        />
      )}
      <TimeCard canyon={canyon} />
      <Figures canyon={canyon} />
      <LatestReport canyon={canyon} />
      <RainCard canyonId={canyon.id} />
      <Equipment items={canyon.equipment} />
      <Facts canyon={canyon} />
      <Gallery canyon={canyon} />
      {canyon.start && <Nearby canyonId={canyon.id} start={canyon.start} />}
      <Muted small>
        {canyon.authorNickname
          ? `${t("overview.author", { nickname: canyon.authorNickname })} · ${edition}`
          : edition}
      </Muted>
    </Page>
  );
}

function Equipment({ items }: { items: string[] }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  return (
    <Card title={t("overview.equipment")}>
      {items.length === 0 && <Muted>{t("overview.noEquipment")}</Muted>}
      <Row>
        {[...new Set(items)].map((item) => (
          <Text key={item} variant="bodyMedium" style={[styles.item, { borderColor: palette.line }]}>
            {item}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: 8 },
  top: { justifyContent: "space-between", marginBottom: -4 },
  item: {
    flexShrink: 1,
    minWidth: 0,
    borderWidth: 1,
    borderRadius: 8,
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
});
