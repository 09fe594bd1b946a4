import { Asset } from "expo-asset";
import { type AddProtocolAction, addProtocol } from "maplibre-gl";
import { PMTiles, Protocol } from "pmtiles";
import { files } from "./files";
import { FONT_RANGES } from "./mapAssets";

/** An open archive is whole in memory. This many covers two canyons. */
const OPEN_ARCHIVES = 4;

function openArchive(path: string): PMTiles {
  const stored = files.readBytes(path);
  return new PMTiles({
    getKey: () => path,
    async getBytes(offset, length) {
      const bytes = await stored;
      if (!bytes) throw new Error(`${path} is not on this device`);
      return { data: bytes.slice(offset, offset + length).buffer };
    },
  });
}

const archives = new Protocol();

addProtocol("pmtiles", (request, abort) => {
  const path = request.url.replace(/^pmtiles:\/\/|(\/\d+){3}$/g, "");
  // A map that opens starts with the archive's description: read it afresh, as it may have been downloaded since.
  if (request.type === "json" || !archives.get(path)) {
    archives.tiles.delete(path);
    archives.add(openArchive(path));
    for (const old of [...archives.tiles.keys()].slice(0, -OPEN_ARCHIVES)) archives.tiles.delete(old);
  }
  return archives.tilev4(request, abort) as ReturnType<AddProtocolAction>;
});

addProtocol("font", async ({ url }) => {
  const module = FONT_RANGES[url.slice(url.lastIndexOf("/") + 1)];
  if (module === undefined) return { data: new ArrayBuffer(0) };
  return { data: await (await fetch(Asset.fromModule(module).uri)).arrayBuffer() };
});
