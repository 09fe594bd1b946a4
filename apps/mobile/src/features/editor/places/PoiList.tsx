import { MAX_POIS, POI_KINDS, poiInputSchema, problemIn } from "@canyon-topo/core";
import { mdiChevronUp, mdiDeleteOutline, mdiMapMarkerOutline, mdiPlus } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { useWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { Button } from "@/ui/Button";
import { Choices } from "@/ui/Chip";
import { ListItem } from "@/ui/ListItem";
import { Card, Muted, Row } from "@/ui/layout";
import { TextField } from "@/ui/TextField";
import type { DraftPoi } from "../draft/format";
import { useEditor, useField } from "../draft/useDraft";
import { useListOf } from "../draft/useListOf";
import { formStyles, UndoBand } from "../Panes";
import { type Aim, PositionField } from "./PositionField";

export function PoiList({ onAim, onRemove }: { onAim(aim: Aim): void; onRemove(): void }): ReactElement {
  const { t } = useWords();
  const [pois] = useField("pois");
  const { actions, lastRemoved, undoRemove } = useListOf(useEditor(), "pois");
  const [openId, setOpenId] = useState<string | null>(null);

  function add(): void {
    const poi: DraftPoi = { id: newId(), kind: "other", name: "", position: null };
    actions.insert([poi]);
    setOpenId(poi.id);
  }

  const form = ({ id, kind, name, position }: DraftPoi): ReactElement => (
    <>
      <Choices
        label={t("editor.pois.kind")}
        options={POI_KINDS}
        name={(option) => t(`canyon.poi.${option}`)}
        value={kind}
        onPress={(chosen) => actions.change(id, { kind: chosen })}
      />
      <TextField
        label={t("editor.pois.name")}
        value={name}
        error={problemIn(poiInputSchema.shape.name, name, t)}
        onChangeText={(text) => actions.change(id, { name: text })}
      />
      <PositionField
        path={`pois/${id}/position`}
        label={t("editor.pois.position")}
        value={position}
        onChange={(placed) => actions.change(id, { position: placed })}
        onAim={onAim}
      />
      <Row>
        <Button icon={mdiChevronUp} mode="tonal" label={t("common.close")} onPress={() => setOpenId(null)} />
        <Button
          danger
          mode="text"
          icon={mdiDeleteOutline}
          label={t("common.delete")}
          onPress={() => {
            actions.remove(id);
            onRemove();
          }}
        />
      </Row>
    </>
  );

  return (
    <Card title={t("editor.part.pois")}>
      {pois.length === 0 && <Muted>{t("editor.pois.help")}</Muted>}
      {pois.map((poi, index) =>
        poi.id === openId ? (
          <Card
            key={poi.id}
            title={t("editor.numbered.pois", { number: index + 1 })}
            style={formStyles.nested}
          >
            {form(poi)}
          </Card>
        ) : (
          <ListItem
            key={poi.id}
            icon={mdiMapMarkerOutline}
            title={`${index + 1} · ${poi.name.trim() || t(`canyon.poi.${poi.kind}`)}`}
            detail={poi.position ? t(`canyon.poi.${poi.kind}`) : t("editor.todo.position")}
            onPress={() => setOpenId(poi.id)}
          />
        ),
      )}
      {lastRemoved !== undefined && <UndoBand text={t("editor.pois.deleted")} onUndo={undoRemove} />}
      <Button icon={mdiPlus} label={t("editor.pois.add")} disabled={pois.length >= MAX_POIS} onPress={add} />
    </Card>
  );
}
