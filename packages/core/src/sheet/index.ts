export type { SheetFacts } from "./front";
export { sheetHtml } from "./sheet";
