type Line = { number: number; bytes: Buffer | null };

const NEWLINE = 0x0a;

/** A file's lines. One over `maxBytes` comes with null for its bytes, and is never held in memory. */
export async function* linesOf(chunks: AsyncIterable<Buffer>, maxBytes: number): AsyncIterable<Line> {
  let pieces: Buffer[] = [];
  let length = 0;
  let number = 0;

  function add(piece: Buffer): void {
    length += piece.length;
    if (length <= maxBytes) pieces.push(piece);
  }
  function end(): Line {
    const bytes = length <= maxBytes ? Buffer.concat(pieces) : null;
    pieces = [];
    length = 0;
    return { number: ++number, bytes };
  }

  for await (const chunk of chunks) {
    let from = 0;
    for (let to = chunk.indexOf(NEWLINE); to >= 0; to = chunk.indexOf(NEWLINE, from)) {
      add(chunk.subarray(from, to));
      yield end();
      from = to + 1;
    }
    add(chunk.subarray(from));
  }
  if (length > 0) yield end();
}
