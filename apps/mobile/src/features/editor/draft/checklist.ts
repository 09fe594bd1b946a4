import { describeIssue, draftProblems, publishProblems } from "@canyon-topo/core";
import type { AppKey, Words } from "@/i18n/words";
import { contentInputSchema, isSegment, type Part } from "./content";
import { CONTENT_FIELDS, type Content, type Draft } from "./format";

export const SECTIONS = ["facts", "tracks", "places", "obstacles", "details"] as const;
export type Section = (typeof SECTIONS)[number];

export type Target = { section: Section; obstacleId?: string };
/** Something to mend, and where. */
export type Task = Target & { text: string };

const SECTION_OF: Record<keyof Content, Section> = {
  name: "facts",
  region: "facts",
  vertical: "facts",
  aquatic: "facts",
  commitment: "facts",
  approachMin: "facts",
  descentMin: "facts",
  returnMin: "facts",
  dropM: "facts",
  statedRopeM: "facts",
  equipment: "facts",
  departureParking: "places",
  start: "places",
  end: "places",
  arrivalParking: "places",
  pois: "places",
  obstacles: "obstacles",
  descriptionMd: "details",
  access: "details",
  closedPeriod: "details",
  accessCheckedOn: "details",
  accessNote: "details",
  bestMonths: "details",
  damUpstream: "details",
  catchmentKm2: "details",
};

export function partName(part: Part): AppKey {
  switch (part) {
    case "vertical":
    case "aquatic":
    case "commitment":
      return `canyon.grade.${part}`;
    case "departureParking":
    case "start":
    case "end":
    case "arrivalParking":
      return `canyon.place.${part}`;
    default:
      return isSegment(part) ? `editor.tracks.leg.${part}` : `editor.part.${part}`;
  }
}

/** Values that the server would refuse, and text that is no value and would be lost. */
function fieldTasks({ content, unread, ropeMeans }: Draft, { t }: Words): Task[] {
  const task = (field: keyof Content, problem: string, index?: number): Task => {
    const isItem = index !== undefined && (field === "obstacles" || field === "pois");
    const name = isItem ? t(`editor.numbered.${field}`, { number: index + 1 }) : t(partName(field));
    return {
      text: t("editor.todo.field", { name, problem }),
      section: SECTION_OF[field],
      obstacleId: isItem && field === "obstacles" ? content.obstacles[index]?.id : undefined,
    };
  };
  const fieldNamed = (name: unknown): (keyof Content)[] => CONTENT_FIELDS.filter((field) => field === name);

  const halfTyped = Object.entries(unread).flatMap(([path, text]) =>
    fieldNamed(path.split("/")[0]).flatMap((field) => {
      const problem = t("editor.todo.unread", { text });
      if (field !== "obstacles" && field !== "pois") return task(field, problem);
      // A deleted item keeps its text, for undo.
      const index = content[field].findIndex(({ id }) => path.startsWith(`${field}/${id}/`));
      return index < 0 ? [] : task(field, problem, index);
    }),
  );
  const issues = contentInputSchema.safeParse(content, { reportInput: true }).error?.issues ?? [];
  const refused = issues.flatMap((issue) =>
    fieldNamed(issue.path[0]).map((field) => {
      const index = typeof issue.path[1] === "number" ? issue.path[1] : undefined;
      if (field === "closedPeriod") return task(field, t("editor.access.bothDays"));
      if (issue.path[2] === "position") return task(field, t("editor.todo.position"), index);
      return task(field, describeIssue(issue, t), index);
    }),
  );
  const rope = content.statedRopeM !== null && !ropeMeans ? [task("statedRopeM", t("editor.rope.ask"))] : [];
  return [...refused, ...halfTyped, ...rope];
}

/** What stops the draft from being saved to the server, or from being published. */
export function tasksBefore(goal: "save" | "publish", draft: Draft, words: Words): Task[] {
  const { t } = words;
  const canyon = { ...draft.content, tracks: draft.tracks };
  const tasks = fieldTasks(draft, words);
  for (const { part, message } of (goal === "publish" ? publishProblems : draftProblems)(canyon)) {
    tasks.push({ section: part, text: t(message.key, message.values) });
  }
  if (goal === "save") return tasks;
  if (draft.notebook.trim()) tasks.push({ section: "obstacles", text: t("editor.todo.notebook") });
  if (draft.cutting) tasks.push({ section: "tracks", text: t("editor.todo.cutting") });
  if (draft.drawing) tasks.push({ section: "tracks", text: t("editor.todo.drawing") });
  draft.content.obstacles.forEach(({ id, competingM }, index) => {
    const text = competingM && t("editor.todo.competing", { number: index + 1 });
    if (text) tasks.push({ section: "obstacles", obstacleId: id, text });
  });
  return tasks;
}
