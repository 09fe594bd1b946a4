import { mdiCheck, mdiChevronDown, mdiChevronUp, mdiClose } from "@mdi/js";
import type { ReactElement } from "react";
import { Icon } from "./Icon";

/** The icons that Paper's components ask for by name. */
const NAMED: Record<string, string> = {
  check: mdiCheck,
  close: mdiClose,
  "chevron-down": mdiChevronDown,
  "chevron-up": mdiChevronUp,
};

/** Metro gives this to Paper in place of its icon font. */
export default function PaperIcon({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color: string;
}): ReactElement {
  return <Icon path={NAMED[name] ?? name} size={size} color={color} />;
}
