const ONLY_THE_SHEET = `
#printed { display: none }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important }
  body > :not(#printed) { display: none !important }
  #printed { display: block }
}`;

let putAway: (() => void) | undefined;

/** The sheet joins the app's own page, because phones' browsers do not all print a frame, and block new windows. */
export async function print(html: string): Promise<void> {
  putAway?.();
  const page = new DOMParser().parseFromString(html, "text/html");
  const holder = Object.assign(document.createElement("div"), { id: "printed" });
  const style = Object.assign(document.createElement("style"), { textContent: ONLY_THE_SHEET });
  holder.append(style, ...page.querySelectorAll("style"), ...page.body.children);
  document.body.append(holder);
  // The title names the PDF.
  const { title } = document;
  document.title = page.title;

  // Phones send `afterprint` before they have drawn the page, so the sheet stays until the app is used again.
  const listening = new AbortController();
  putAway = () => {
    listening.abort();
    holder.remove();
    document.title = title;
    putAway = undefined;
  };
  for (const event of ["pointerdown", "keydown", "popstate"]) {
    window.addEventListener(event, putAway, { capture: true, signal: listening.signal });
  }
  window.print();
}
