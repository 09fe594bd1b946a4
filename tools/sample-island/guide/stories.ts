import { dragonsThroat } from "./stories/dragonsThroat";
import { krakenNarrows } from "./stories/krakenNarrows";
import { mermaidPools } from "./stories/mermaidPools";
import { phoenixRavine } from "./stories/phoenixRavine";
import { ravinDuDahu } from "./stories/ravinDuDahu";
import { unicornFalls } from "./stories/unicornFalls";
import type { Story } from "./story";

/** On the six largest streams, clockwise from the north. */
export const STORIES: Story[] = [
  unicornFalls,
  mermaidPools,
  phoenixRavine,
  dragonsThroat,
  krakenNarrows,
  ravinDuDahu,
];
