import AxeBuilder from "@axe-core/playwright";

/** What axe rates as serious or worse, as lines that name the element. */
export async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`),
    );
}

/**
 * The texts that run off the side of the screen or are clipped, with text `scale` times its size, as a phone's
 * setting makes it. What scrolls sideways is meant to, and the lettering of a picture keeps its size.
 */
export function cutOffTexts(page, scale = 1) {
  return page.evaluate((scale) => {
    const holdsText = (element) =>
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
    const texts = [...document.querySelectorAll("#root *, [aria-modal] *")].filter(
      (element) =>
        element instanceof HTMLElement &&
        holdsText(element) &&
        element.checkVisibility() &&
        !element.closest("[role=img]"),
    );
    const sizes = texts
      .map((text) => getComputedStyle(text))
      .map(({ fontSize, lineHeight }) => [fontSize, lineHeight]);
    texts.forEach((text, index) => {
      const [fontSize, lineHeight] = sizes[index].map((size) => `${Number.parseFloat(size) * scale}px`);
      Object.assign(text.style, { fontSize, lineHeight });
    });
    return texts
      .filter((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        const ink = range.getBoundingClientRect();
        let scrollsDown = false;
        for (let box = text; box; box = box.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(box);
          if (overflowX === "auto") return false;
          const edge = box.getBoundingClientRect();
          scrollsDown ||= overflowY === "auto";
          if (overflowX === "hidden" && (ink.right > edge.right + 2 || ink.left < edge.left - 2)) return true;
          if (overflowY === "hidden" && !scrollsDown && ink.bottom > edge.bottom + 6) return true;
        }
        return false;
      })
      .map((text) => text.textContent.slice(0, 60));
  }, scale);
}
