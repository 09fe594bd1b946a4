/** In CSS pixels, inside 10 mm margins: A4's width and Letter's height, so that one layout prints on both. */
export const PAGE = { width: 714, height: 968 };
export const COLUMNS = 3;
export const GUTTER = 9;
export const COLUMN_WIDTH = (PAGE.width - GUTTER * (COLUMNS - 1)) / COLUMNS;
/** The lines above and below the columns of the topo. */
export const TOPO_FRAME = 52;
export const LINE_HEIGHT = 1.3;

// Nothing depends on a background, which printers leave out by default.
export const STYLE = `
@page { margin: 10mm }
body { margin: 0 }
.sheet { width: ${PAGE.width}px; margin: 0 auto; color: #000; overflow-wrap: anywhere;
  font: 11px/${LINE_HEIGHT} Roboto, "Helvetica Neue", Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none }
.sheet * { margin: 0; box-sizing: border-box }
.sheet header, .sheet .pair { display: flex; gap: 14px; align-items: flex-start }
.sheet header > :first-child, .sheet .pair > * { flex: 1; min-width: 0 }
.sheet h1 { font-size: 24px; line-height: 28px }
.sheet header p { font-size: 12px }
.sheet .box { border: 2px solid; border-radius: 6px; padding: 3px 10px; text-align: center; font-size: 9px }
.sheet .box b, .sheet .figures b { display: block; font-size: 19px; line-height: 23px }
.sheet .figures { display: flex; margin: 8px 0; border: solid; border-width: 1px 0; font-size: 10px }
.sheet .figures > * { flex: auto; padding: 4px 8px; border-left: 1px solid #999 }
.sheet .figures > :first-child { padding-left: 0; border: 0 }
.sheet .warning { margin-bottom: 4px; padding: 3px 8px; border: 2px solid #82100a; border-left-width: 10px; font-weight: 700 }
.sheet h2 { margin: 7px 0 3px; font-size: 12px; line-height: 15px; border-bottom: 1px solid #999; break-after: avoid }
.sheet ul, .sheet ol { padding-left: 1.8em }
.sheet .pair ul { padding-left: 1.2em }
.sheet .place { display: flex; justify-content: space-between; gap: 8px }
.sheet .place b { white-space: nowrap }
.sheet .prose { columns: 2; column-gap: 14px }
.sheet .prose > * { margin-bottom: 0.4em }
.sheet .prose :is(h1, h2, h3, h4, h5, h6) { margin: 0; border: 0; font-size: 1.08em; line-height: inherit; break-after: avoid }
.sheet pre { white-space: pre-wrap; font: inherit }
.sheet blockquote { padding-left: 6px; border-left: 2px solid #999 }
.sheet table { border-collapse: collapse; font: inherit }
.sheet td, .sheet th { padding: 0 4px; border: 1px solid #999 }
.sheet a { color: inherit }
.sheet .legend { display: flex; flex-wrap: wrap; font-size: 8.5px; line-height: 9px; break-inside: avoid }
.sheet .legend span { display: flex; align-items: center; gap: 3px; width: 16.6%; height: 18px }
.sheet svg { flex: none }
.sheet .topo { padding-top: 6px; break-inside: avoid }
.sheet .topo h2 { display: flex; gap: 5px; margin-top: 0; white-space: nowrap; font-size: 11px }
.sheet .topo h2 :first-child { overflow: hidden; text-overflow: ellipsis }
.sheet .topo h2 :last-child { margin-left: auto }
.sheet .columns { display: flex; gap: ${GUTTER}px; align-items: flex-start }
.sheet footer { padding-top: 2px; font-size: 8.5px; line-height: 11px }
`;
