import { MAX_OBSTACLES, OBSTACLE_TYPES, type ObstacleType } from "@canyon-topo/core";
import { OBSTACLE_ICONS } from "@canyon-topo/core/topo";
import { mdiEyeOutline, mdiFormatListNumbered, mdiStairsDown } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TopoDrawing } from "@/features/topo/TopoDrawing";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Card, Heading, Muted, Page, Row } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { Empty } from "@/ui/states";
import { useTheme } from "@/ui/theme";
import { useIsWide } from "@/ui/useIsWide";
import { newObstacle } from "../draft/content";
import type { DraftObstacle } from "../draft/format";
import { useDraft, useEditor, useSettledDraft } from "../draft/useDraft";
import { useListOf } from "../draft/useListOf";
import { formStyles, Panes, UndoBand } from "../Panes";
import { Notebook, useNotebookReading } from "./Notebook";
import { ObstacleForm, ObstacleSteps } from "./ObstacleForm";
import { ObstacleList } from "./ObstacleList";

type Props = { selectedId: string | null; onSelect(id: string | null): void };

/** From this width the list, an obstacle's form and the drawing stand side by side. */
const THREE_COLUMNS = 1200;

export function ObstaclesSection({ selectedId, onSelect }: Props): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const { actions, lastRemoved, undoRemove } = useListOf<"obstacles", DraftObstacle>(
    useEditor(),
    "obstacles",
  );
  const count = useDraft(({ content }) => content.obstacles.length);
  const index = useDraft(({ content }) => content.obstacles.findIndex(({ id }) => id === selectedId));
  const hasColumn = useWindowDimensions().width >= THREE_COLUMNS;
  const isWide = useIsWide();
  const [showsTopo, setShowsTopo] = useState(false);

  function add(type: ObstacleType): void {
    const obstacle = newObstacle(type);
    actions.insert([obstacle]);
    onSelect(obstacle.id);
  }

  const adding = (
    <Card title={t("editor.obstacles.add")} style={styles.adding}>
      <Row style={styles.types}>
        {count < MAX_OBSTACLES ? (
          OBSTACLE_TYPES.map((type) => (
            <Chip
              key={type}
              role="button"
              icon={OBSTACLE_ICONS[type]}
              label={t(`canyon.type.${type}`)}
              onPress={() => add(type)}
            />
          ))
        ) : (
          <Muted>{t("editor.obstacles.full", { limit: MAX_OBSTACLES })}</Muted>
        )}
      </Row>
    </Card>
  );
  const header = (
    <>
      <Notebook actions={actions} drawn={!isWide} />
      {count > 0 && (
        <Row style={styles.listTitle}>
          <Heading>{t("editor.obstacles.count", { count })}</Heading>
          {!isWide && (
            <Button
              mode="text"
              icon={mdiEyeOutline}
              label={t("editor.obstacles.seeTopo")}
              onPress={() => setShowsTopo(true)}
            />
          )}
        </Row>
      )}
    </>
  );
  const topo = <LiveTopo selectedId={selectedId} onSelect={onSelect} />;
  const title = t("editor.obstacles.numberOf", { number: index + 1, total: count });
  const form = <ObstacleForm key={selectedId} index={index} actions={actions} onSelect={onSelect} />;
  const steps = <ObstacleSteps index={index} onSelect={onSelect} />;
  return (
    <View style={styles.columns}>
      <View style={hasColumn && index >= 0 ? styles.twoThirds : formStyles.fill}>
        <Panes beside={topo}>
          {showsTopo && !isWide ? (
            <>
              {topo}
              <Button
                mode="text"
                icon={mdiFormatListNumbered}
                label={t("editor.obstacles.seeList")}
                onPress={() => setShowsTopo(false)}
              />
            </>
          ) : (
            <ObstacleList
              header={header}
              footer={adding}
              selectedId={selectedId}
              onSelect={onSelect}
              onMove={actions.move}
            />
          )}
          {lastRemoved !== undefined && (
            <UndoBand text={t("editor.obstacles.deleted", { number: lastRemoved + 1 })} onUndo={undoRemove} />
          )}
        </Panes>
      </View>
      {index >= 0 &&
        (hasColumn ? (
          <View style={[styles.column, { backgroundColor: palette.card, borderColor: palette.line }]}>
            <Page>
              <Card title={title} style={formStyles.nested}>
                {form}
              </Card>
            </Page>
            <Row style={styles.steps}>{steps}</Row>
          </View>
        ) : (
          <Sheet title={title} footer={steps} onClose={() => onSelect(null)}>
            {form}
          </Sheet>
        ))}
    </View>
  );
}

/** The descent as readers will see it, or while there is shorthand to add, what that would make. */
function LiveTopo({ selectedId, onSelect }: Props): ReactElement {
  const { t } = useWords();
  const listed = useSettledDraft().content.obstacles;
  const noted = useNotebookReading().obstacles;
  const obstacles = noted.length > 0 && selectedId === null ? noted : listed;
  if (obstacles.length === 0) return <Empty icon={mdiStairsDown} title={t("editor.obstacles.noTopo")} />;
  return (
    <TopoDrawing
      obstacles={obstacles}
      selectedId={selectedId}
      onSelect={obstacles === listed ? onSelect : undefined}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  twoThirds: { flex: 2 },
  column: { flex: 1, borderLeftWidth: 1 },
  steps: { paddingHorizontal: 16, paddingVertical: 8 },
  listTitle: { justifyContent: "space-between", minHeight: 48, marginTop: 4 },
  adding: { marginTop: 12 },
  types: { rowGap: 0 },
});
