/** In CSS pixels, inside 8 mm margins: A4's width and Letter's height, so that one layout prints on both. */
export const PAGE = { width: 732, height: 990 };
const GUTTER = 13;
/** The height of a section's title. */
export const HEADING = 28;
export const LINE_HEIGHT = 1.19;
/** 7 pt. No word that must be read is smaller. */
export const SMALLEST_TYPE = 28 / 3;
export const LEGEND = { columns: 7, rowHeight: 21 };

export const columnWidth = (columns: number): number => (PAGE.width - GUTTER * (columns - 1)) / columns;

// Nothing depends on a background, which printers leave out by default. `font-size-adjust` brings a device's own
// font to the width of those that are named, for which the sheet is measured.
export const STYLE = `
@page { margin: 8mm }
body { margin: 0 }
.sheet { width: ${PAGE.width}px; margin: 0 auto; color: #000; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  font: ${SMALLEST_TYPE}px/${LINE_HEIGHT} Roboto, "Helvetica Neue", Helvetica, Arial, sans-serif; font-size-adjust: ch-width 0.562 }
.sheet * { margin: 0; box-sizing: border-box }
.sheet header { display: flex; gap: 8px; align-items: flex-start }
.sheet header > :first-child { flex: 1; min-width: 0 }
.sheet h1 { font-size: 24px; line-height: 28px }
.sheet header p { font-size: 10.5px; line-height: 13px }
.sheet .box { border: 2px solid; border-radius: 6px; padding: 2px 10px; text-align: center }
.sheet .box b, .sheet .figures b { display: block; font-size: 19px; line-height: 22px }
.sheet .figures { display: flex; margin-top: 6px; border: solid; border-width: 1px 0; font-size: 10px; line-height: 12px }
.sheet .figures > * { flex: auto; padding: 3px 8px; border-left: 1px solid #999 }
.sheet .figures > :first-child { padding-left: 0; border: 0 }
.sheet .warnings { margin-top: 6px; padding: 1px 8px; border: 1.5px solid #82100a; border-left-width: 10px; font-weight: 700 }
.sheet .warnings p { padding: 1.5px 0 }
.sheet .warnings p + p { border-top: 1px solid #ccc }
.sheet h2 { padding-top: 8px; margin-bottom: 3px; font-size: 13px; line-height: 16px; color: #06363c; border-bottom: 1px solid; break-after: avoid }
.sheet ul, .sheet ol { padding-left: 1.8em }
.sheet ul { padding-left: 1.2em }
.sheet .pair { display: flex; gap: ${GUTTER}px }
.sheet .pair > :first-child { flex: 1; min-width: 0 }
.sheet .place { display: flex; justify-content: space-between; gap: 8px; break-inside: avoid }
.sheet .place b { white-space: nowrap }
.sheet .flow { column-gap: ${GUTTER}px; orphans: 1; widows: 1 }
.sheet .prose > * { margin-bottom: 0.4em }
.sheet .prose :is(h1, h2, h3, h4, h5, h6) { margin: 0; padding: 0; border: 0; color: inherit; font-size: 1.05em; line-height: inherit; break-after: avoid }
.sheet pre { white-space: pre-wrap; font: inherit }
.sheet blockquote { padding-left: 6px; border-left: 2px solid #999 }
.sheet table { border-collapse: collapse; font: inherit }
.sheet td, .sheet th { padding: 0 4px; border: 1px solid #999 }
.sheet strong { line-height: 1 }
.sheet a { color: inherit }
.sheet .legend { display: grid; grid-template-columns: repeat(${LEGEND.columns}, 1fr); line-height: 10px; break-inside: avoid }
.sheet .legend span { display: flex; align-items: center; gap: 3px; padding-right: 4px; min-height: ${LEGEND.rowHeight}px }
.sheet svg { flex: none; overflow: visible }
.sheet svg svg { overflow: hidden }
.sheet .topo { break-inside: avoid }
.sheet > h2, .sheet .topo > h2 { display: flex; align-items: baseline; gap: 5px; white-space: nowrap }
.sheet h2 small { margin-left: auto; font-size: ${SMALLEST_TYPE}px; line-height: 1; font-weight: 400 }
.sheet .topo > h2 :first-child { overflow: hidden; text-overflow: ellipsis }
.sheet .topo > h2 :last-child { margin-left: auto }
.sheet .columns { display: flex; gap: ${GUTTER}px; align-items: flex-start }
.sheet footer { margin-top: 3px }
.sheet footer .continued { float: right }
`;
