import { deflateSync } from "node:zlib";
import type { LatLng } from "@canyon-topo/core";
import { PbfWriter } from "pbf";

type Tags = Record<string, string>;

/** Each list is in rising order of id. */
type OsmData = {
  nodes: ({ id: number } & LatLng)[];
  ways: { id: number; nodes: number[]; tags: Tags }[];
  /** Each is one area, enclosed by the way `outer`. */
  relations?: { id: number; outer: number; tags: Tags }[];
};

const UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER = 1;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]): number[] => values.map((value, at) => value - (values[at - 1] ?? 0));

function fileBlock(type: "OSMHeader" | "OSMData", content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/** A small `.osm.pbf` file, in one block. The field numbers are those of OpenStreetMap's osmformat.proto. */
export function writeOsmPbf({ nodes, ways, relations = [] }: OsmData): Buffer {
  const words = [...ways, ...relations].flatMap(({ tags }) => Object.entries(tags).flat());
  const strings = [...new Set(["", "outer", ...words])];
  const indexes = (list: string[]): number[] => list.map((word) => strings.indexOf(word));
  const degrees = (axis: keyof LatLng): number[] =>
    deltas(nodes.map((node) => Math.round(node[axis] * UNITS_PER_DEGREE)));
  const tagged = (id: number, tags: Tags, writeRest: (pbf: PbfWriter) => void): Uint8Array =>
    message((pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(2, indexes(Object.keys(tags)));
      pbf.writePackedVarint(3, indexes(Object.values(tags)));
      writeRest(pbf);
    });
  const repeated = (field: number, items: Uint8Array[]): Uint8Array =>
    message((pbf) => {
      for (const item of items) pbf.writeBytesField(field, item);
    });

  const denseNodes = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, degrees("lat"));
    pbf.writePackedSVarint(9, degrees("lng"));
  });
  const wayMessages = ways.map((way) =>
    tagged(way.id, way.tags, (pbf) => pbf.writePackedSVarint(8, deltas(way.nodes))),
  );
  const relationMessages = relations.map(({ id, outer, tags }) =>
    tagged(id, tags, (pbf) => {
      pbf.writePackedVarint(8, indexes(["outer"]));
      pbf.writePackedSVarint(9, [outer]);
      pbf.writePackedVarint(10, [WAY_MEMBER]);
    }),
  );
  const utf8 = (word: string): Buffer => Buffer.from(word);
  const groups = [repeated(2, [denseNodes]), repeated(3, wayMessages), repeated(4, relationMessages)];
  return Buffer.concat([
    fileBlock("OSMHeader", repeated(4, ["OsmSchema-V0.6", "DenseNodes"].map(utf8))),
    fileBlock("OSMData", Buffer.concat([repeated(1, [repeated(1, strings.map(utf8))]), repeated(2, groups)])),
  ]);
}

/** A country with four corners, numbered from `firstId`. The engine knows its driving side by its name. */
export function boxCountry(
  name: string,
  [west, south, east, north]: [number, number, number, number],
  firstId = 1,
): Required<OsmData> {
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: west },
    { lat: north, lng: east },
    { lat: south, lng: east },
  ];
  const nodes = corners.map((corner, at) => ({ id: firstId + at, ...corner }));
  const tags = { type: "boundary", boundary: "administrative", admin_level: "2", name };
  return {
    nodes,
    ways: [
      { id: firstId, nodes: [...nodes.map(({ id }) => id), firstId], tags: { boundary: tags.boundary } },
    ],
    relations: [{ id: firstId, outer: firstId, tags }],
  };
}
