import { mdiCheckboxBlankCircleOutline, mdiCheckCircle, mdiFormatListChecks } from "@mdi/js";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { useWords } from "@/i18n/words";
import { Button, IconButton } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { Card } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { useTheme } from "@/ui/theme";
import { useIsWide } from "@/ui/useIsWide";
import { type Target, type Task, tasksBefore } from "./draft/checklist";
import { useSettledDraft } from "./draft/useDraft";

type Props = { onTask(target: Target): void };

function usePublishTasks(): Task[] {
  const words = useWords();
  const draft = useSettledDraft();
  return useMemo(() => tasksBefore("publish", draft, words), [draft, words]);
}

/** Each line leads to where it is mended. */
export function TaskList({ tasks, onTask }: Props & { tasks: Task[] }): ReactElement {
  const { t } = useWords();
  if (tasks.length === 0) return <Notice tone="good" icon={mdiCheckCircle} text={t("editor.todo.none")} />;
  return (
    <View>
      {[...new Map(tasks.map((task) => [task.text, task])).values()].map((task) => (
        <ListItem
          key={task.text}
          icon={mdiCheckboxBlankCircleOutline}
          title={task.text}
          onPress={() => onTask(task)}
        />
      ))}
    </View>
  );
}

export function LiveTaskList({ onTask }: Props): ReactElement {
  return <TaskList tasks={usePublishTasks()} onTask={onTask} />;
}

export function ChecklistCard({ onTask }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Card title={t("editor.todo.title")}>
      <LiveTaskList onTask={onTask} />
    </Card>
  );
}

/** The count of what Publish still needs, in sight from every section. */
export function ChecklistButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const isWide = useIsWide();
  const count = usePublishTasks().length;
  const state = count > 0 ? t("editor.todo.count", { number: count }) : t("editor.todo.ready");
  const icon = count > 0 ? mdiFormatListChecks : mdiCheckCircle;
  // A phone's header has room for the canyon's name or for these words, not both.
  if (!isWide && count === 0)
    return <IconButton icon={icon} label={state} color={palette.primary} onPress={onPress} />;
  return (
    <Button
      mode="text"
      icon={icon}
      label={isWide ? state : String(count)}
      description={state}
      onPress={onPress}
    />
  );
}
