import { SaxesParser } from "saxes";
import { type ElementReader, GpxRefusal } from "./collector";

// Real files stay far below these, and beyond them the parser's memory would be many times the file's size.
const MAX_DEPTH = 64;
const MAX_TEXT_LENGTH = 100_000;
const MAX_CHARACTERS_BETWEEN_TAGS = 4_000_000;

const OTHER_ROOTS = new Map([
  ["kml", "KML"],
  ["TrainingCenterDatabase", "TCX"],
]);

/** Walks a GPX document that arrives in pieces, and throws a GpxRefusal at its first fault. */
export function createGpxParser(root: ElementReader): { write(text: string): void; end(): void } {
  // Namespaces are off and prefixes ignored, since devices use prefixes that they never declare.
  const parser = new SaxesParser();
  const open: (ElementReader | undefined)[] = [];
  let reader: ElementReader | undefined;
  let content = "";
  let begun = false;
  let isGpx = false;
  let ending = false;
  let tail = "";
  let lastTagLine = 1;
  let sinceLastTag = 0;

  const malformed = (line: number): GpxRefusal =>
    new GpxRefusal(isGpx ? { key: "gpx.malformed", values: { line } } : { key: "gpx.notGpx" });
  const keepText = (text: string): void => {
    if (reader?.text && content.length < MAX_TEXT_LENGTH) content += text;
  };

  parser.on("opentagstart", ({ name }) => {
    parser.off("opentagstart");
    const rootName = name.slice(name.indexOf(":") + 1);
    const format = OTHER_ROOTS.get(rootName);
    if (format) throw new GpxRefusal({ key: "gpx.otherFormat", values: { format } });
    if (rootName !== "gpx") throw new GpxRefusal({ key: "gpx.notGpx" });
    isGpx = true;
  });
  parser.on("opentag", ({ name, attributes }) => {
    lastTagLine = parser.line;
    sinceLastTag = 0;
    if (open.push(reader) > MAX_DEPTH) throw malformed(lastTagLine);
    reader =
      open.length === 1 ? root : reader?.child?.(name.slice(name.indexOf(":") + 1), attributes, lastTagLine);
    if (reader?.text) {
      content = "";
      // Only here, so that the parser need not cut out the text of everything else.
      parser.on("text", keepText);
    }
  });
  parser.on("closetag", () => {
    if (reader?.text) {
      reader.text(content);
      parser.off("text");
    }
    reader = open.pop();
  });
  parser.on("cdata", keepText);
  parser.on("error", ({ message }) => {
    if (ending && isGpx && !/<\/(\w+:)?gpx>$/.test(tail)) throw new GpxRefusal({ key: "gpx.cutOff" });
    // After a bare "&" the parser reads on to the next ";" or to the end, so its own line is too far.
    throw malformed(ending || message.includes("entity") ? lastTagLine : parser.line);
  });

  return {
    write(text) {
      const piece = begun ? text : text.trimStart();
      // XML allows nothing before its declaration, but the lines that people see still count.
      if (!begun) parser.line += text.slice(0, text.length - piece.length).split("\n").length - 1;
      begun ||= piece !== "";
      tail = (tail + piece.trimEnd().slice(-32)).slice(-32);
      sinceLastTag += piece.length;
      parser.write(piece);
      if (sinceLastTag > MAX_CHARACTERS_BETWEEN_TAGS) throw malformed(lastTagLine);
    },
    end() {
      if (!begun) throw new GpxRefusal({ key: "gpx.empty" });
      ending = true;
      parser.close();
    },
  };
}
