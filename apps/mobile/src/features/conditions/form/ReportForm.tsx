import {
  ANCHOR_STATES,
  type AnchorState,
  earliestVisitDate,
  type Obstacle,
  WATER_LEVELS,
} from "@canyon-topo/core";
import {
  mdiAlert,
  mdiAlertCircleOutline,
  mdiCheck,
  mdiCloseCircleOutline,
  mdiHelpCircleOutline,
  mdiLinkVariantOff,
  mdiSend,
} from "@mdi/js";
import { type ReactElement, useRef, useState } from "react";
import { type ScrollView, StyleSheet, type TextInput, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { session } from "@/api/session";
import { BanNotice } from "@/features/account/BanNotice";
import { outbox, queueReport, type Written } from "@/features/outbox/outbox";
import { signInToSend } from "@/features/outbox/signInToSend";
import { today } from "@/i18n/dates";
import { useWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { keepStorage } from "@/platform/keepStorage";
import { toast } from "@/platform/toast";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Chip, Choices } from "@/ui/Chip";
import { DateField } from "@/ui/DateField";
import { FormScroll } from "@/ui/FormScroll";
import { Icon } from "@/ui/Icon";
import { Muted, pageContent, Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { goBack, Screen } from "@/ui/Screen";
import { TextField } from "@/ui/TextField";
import { ANCHOR_TONES, describeVisit, LevelBars, WATER_TONES } from "../tags";
import { blankFields, fieldsOf, type Problems, readFields } from "./fields";
import { ObstacleField } from "./ObstacleField";
import { PhotosField } from "./PhotosField";
import { ReportText } from "./ReportText";
import { useReportDraft } from "./reportDrafts";
import { Tiles } from "./Tiles";

const ANCHOR_ICONS: Record<AnchorState, string> = {
  good: mdiCheck,
  worn: mdiAlertCircleOutline,
  damaged: mdiLinkVariantOff,
  missing: mdiCloseCircleOutline,
  unknown: mdiHelpCircleOutline,
};

type Props = {
  canyonId: string;
  canyonName: string;
  obstacles: readonly Obstacle[];
  /** The report to change. Left out, a new one is written. */
  original?: Written;
};

export function ReportForm({ canyonId, canyonName, obstacles, original }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { draft, isResumed, isUnkept, change, addPhoto, forget, startAgain } = useReportDraft(
    original?.id ?? canyonId,
    () => ({
      ...(original ? fieldsOf(original.observation) : blankFields(today())),
      id: original?.id ?? newId(),
      photos: original?.photos ?? [],
    }),
  );
  const { id, photos, ...fields } = useStore(
    draft,
    useShallow(({ text: _, ...chosen }) => chosen),
  );
  const [isAdding, setAdding] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const [wasTried, setTried] = useState(false);
  const rejection = outbox.use((all) => all[id]?.rejection);
  const page = useRef<ScrollView>(null);
  const textInput = useRef<TextInput>(null);
  const temperatureInput = useRef<TextInput>(null);
  const read = (): ReturnType<typeof readFields> =>
    readFields({ ...fields, text: draft.getState().text }, t, { today: today(), original });
  const { problems } = read();
  const shown = wasTried ? problems : { visitDate: problems.visitDate };

  const showProblem = (found: Problems): void => {
    setTried(true);
    if (found.visitDate || found.waterLevel) page.current?.scrollTo({ y: 0 });
    else (found.text ? textInput : temperatureInput).current?.focus();
  };
  const save = async (): Promise<void> => {
    const { observation, problems: found } = read();
    if (!observation) return showProblem(found);
    setSaving(true);
    keepStorage();
    const { token, user } = session.get();
    const author = original?.author ?? user;
    const onServer = original ? "yes" : "no";
    if (
      !(await attempt(() => queueReport({ id, canyonId, canyonName, author, observation, photos, onServer })))
    ) {
      return setSaving(false);
    }
    forget();
    if (!token) {
      toast(t("outbox.savedSignedOut"));
      await signInToSend(original?.author ? [] : [id]);
    }
    goBack();
  };
  return (
    <Screen
      title={t(original ? "reportForm.editTitle" : "conditions.write")}
      subtitle={canyonName}
      footer={
        <Button
          mode="filled"
          icon={mdiSend}
          label={t("reportForm.send")}
          busy={isSaving}
          disabled={isAdding}
          onPress={save}
          style={styles.send}
        />
      }
    >
      {isUnkept && <Notice band tone="danger" title={t("editor.notKept")} text={t("editor.notKeptAdvice")} />}
      <FormScroll ref={page} contentContainerStyle={[pageContent, styles.page]}>
        <BanNotice />
        {rejection ? <Notice tone="danger" title={t("outbox.refused")} text={rejection} /> : null}
        {isResumed && (
          <Notice
            tone="neutral"
            text={t("reportForm.resumed")}
            action={<Button mode="text" label={t("reportForm.startAgain")} onPress={startAgain} />}
          />
        )}
        <DateField
          label={t("reportForm.visitDate")}
          value={fields.visitDate}
          min={earliestVisitDate(today())}
          max={today()}
          onChange={(visitDate) => change({ visitDate })}
          // A browser writes the date in its own order, which may not be the reader's.
          help={problems.visitDate ? undefined : describeVisit(fields.visitDate, words)}
          error={shown.visitDate}
        />
        <Tiles
          label={t("reportForm.waterLevel")}
          options={WATER_LEVELS}
          value={fields.waterLevel}
          name={(level) => t(`canyon.water.${level}`)}
          figure={(level, color) => <LevelBars level={level} color={color} size={22} />}
          tones={WATER_TONES}
          onPress={(waterLevel) => change({ waterLevel })}
          error={shown.waterLevel}
        />
        <Tiles
          label={t("reportForm.anchorState")}
          options={ANCHOR_STATES}
          value={fields.anchorState}
          name={(state) => t(`reportForm.anchors.${state}`)}
          figure={(state, color) => <Icon path={ANCHOR_ICONS[state]} size={22} color={color} />}
          tones={ANCHOR_TONES}
          onPress={(anchorState) => change({ anchorState })}
        />
        <ReportText
          ref={textInput}
          draft={draft}
          isChecked={wasTried}
          onChange={(text) => change({ text })}
        />
        <View>
          <Row>
            <Chip
              icon={mdiAlert}
              label={t("reportForm.warning.label")}
              selected={fields.warning}
              onPress={() => change({ warning: !fields.warning })}
            />
          </Row>
          <Muted small>{t("reportForm.warning.help")}</Muted>
        </View>
        {obstacles.length > 0 && (
          <ObstacleField
            obstacles={obstacles}
            value={fields.obstacleId}
            onChange={(obstacleId) => change({ obstacleId })}
          />
        )}
        <PhotosField
          photos={photos}
          onAdd={addPhoto}
          onRemove={(photo) => change({ photos: photos.filter((other) => other !== photo) })}
          isAdding={isAdding}
          onAdding={setAdding}
        />
        <Choices
          label={t("reportForm.descended.label")}
          options={[true, false]}
          name={(descended) => t(descended ? "reportForm.descended.yes" : "reportForm.descended.no")}
          value={fields.descended}
          onPress={(descended) => change({ descended })}
        />
        <TextField
          ref={temperatureInput}
          inputMode="decimal"
          label={t("reportForm.temperature")}
          value={fields.waterTempC}
          onChangeText={(waterTempC) => change({ waterTempC })}
          error={shown.waterTempC}
        />
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: 16, paddingTop: 4 }, send: { flexGrow: 1 } });
