import { readFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { expect, test } from "vitest";
import { formatPosition, latLngSchema } from "../geo/position";
import { parseCoordinate, readCoordinate } from ".";

const data = process.env.TEST_DATA_DIR;
const lines = (text) => text.trim().split(/\n\s*/);

test.each(
  lines(`
  44.125, 7.2525
  44.125,7.2525
  44.125\t7.2525
  44.125; 7.2525
  44.125 / 7.2525
  +44.125 +7.2525
  (44.125, 7.2525)
  \u200e44.125,\u00a07.2525.
  44,125 7,2525
  44,125, 7,2525
  44,125,7,2525
  44,1250000; 7,2525000
  44.125°, 7.2525°
  44.125N 7.2525E
  44.125N7.2525E
  N44.125 E7.2525
  7.2525 E, 44.125 N
  44.125° N - 7.2525° E
  44.125 nord 7.2525 est
  Latitude : 44,125 Longitude : 7,2525
  lon=7.2525, lat=44.125
  {"lat": 44.125, "lng": 7.2525}
  GPS : 44.125, 7.2525 (WGS84)
  44.125, 7.2525 alt. 1250 m
  44°07'30"N 7°15'09"E
  44°07'30.0"N+7°15'09.0"E
  44º 7’ 30’’ N, 7º 15’ 9’’ E
  44° 07′ 30,0″ N 7° 15′ 09,0″ E
  44°07'30" 7°15'09"
  44 deg 7' 30.00" N, 7 deg 15' 9.00" E
  44 07 30 N 7 15 9 E
  44:07:30N 7:15:09E
  N 44° 07.500' E 007° 15.150'
  N44 07.500 E7 15.150
  44 07.500, 7 15.150
  geo:44.125,7.2525,1250;u=10
  geo:0,0?q=44.125,7.2525(Car park)
  https://www.google.com/maps/@44.125,7.2525,15z
  https://www.google.fr/maps/place/Clue/@44.2,7.3,13z/data=!3m1!4b1!4m6!3m5!1s0x1:0x2!8m2!3d44.125!4d7.2525!16s%2Fg
  https://www.google.com/maps/place/44%C2%B007'30.0%22N+7%C2%B015'09.0%22E/@44.2,7.3,17z
  https://www.google.com/maps/search/?api=1&query=44.125%2C7.2525
  https://www.google.co.uk/maps/search/44.125,+7.2525?entry=tts
  https://www.google.com/maps/dir/?api=1&destination=44.125,7.2525
  maps.google.com/?ll=44.2,7.3&q=loc:44.125,7.2525
  Car park https://maps.google.com/?q=44.125,7.2525
  https://www.openstreetmap.org/#map=16/44.125/7.2525&layers=C
  https://www.openstreetmap.org/?mlat=44.125&mlon=7.2525#map=12/44.2/7.3
  https://maps.apple.com/?ll=44.125,7.2525&q=Dropped%20Pin
  https://maps.apple.com/place?address=Somewhere&coordinate=44.125%2C7.2525&name=Clue
  https://www.bing.com/maps?cp=44.125%7E7.2525&lvl=16.0
  https://www.bing.com/maps?cp=44.2~7.3&sp=Point.44.125_7.2525_Clue
  https://www.geoportail.gouv.fr/carte?c=7.2525,44.125&z=16&permalink=yes
  https://cartes.gouv.fr/explorer-les-cartes?c=7.2525,44.125&z=14
  https://mapy.cz/turisticka?x=7.2525&y=44.125&z=15
  https://mapy.com/fr/turisticka?source=coor&id=7.2525%2C44.125&x=7.3&y=44.2&z=15
  https://mapy.com/fnc/v1/showmap?center=7.2525,44.125&marker=true`),
)("reads %s", (text) => {
  expect(parseCoordinate(text)).toEqual({ lat: 44.125, lng: 7.2525 });
});

test.each(
  lines(`
  -21.125 -0.5
  −21,125, −0,5
  21.125 S, 0.5 W
  -21.125 S, -0.5 W
  21°07'30"S 0°30'00"O
  21°07'30" sud 0°30' ouest
  -21°07'30" -0°30'00"
  https://www.google.com/maps/@-21.125,-0.5,15z`),
)("reads south and west in %s", (text) => {
  expect(parseCoordinate(text)).toEqual({ lat: -21.125, lng: -0.5 });
});

test.each([
  ...["", "44.125", "44,125", "44, 7", "44,125,7", "44.125,7,25", "44.125 7.2525 1250", "44 12 7 25"].map(
    (text) => [text, "position"],
  ),
  ["44.125 - 7.2525", "position"],
  ["44.125-7.2525", "position"],
  ["44.125 N 7.2525", "position"],
  ["44.125 N 7.2525 S", "position"],
  ["44.125 N -7.2525 E", "position"],
  ["44.5°30'N 7°15'E", "position"],
  ["32T 360180 4887250", "position"],
  ["44°07 7 15.5", "ambiguousPosition"],
  ["95.1, 7.2", "outOfRange"],
  ["44.1, 187.2", "outOfRange"],
  [`44°60'00"N 7°15'09"E`, "outOfRange"],
  ["https://maps.app.goo.gl/AbCdEf", "shortLink"],
  ["https://mapy.com/s/abcdef", "shortLink"],
  ["https://osm.org/go/xV2abc", "shortLink"],
  ["geo:0,0?q=Clue", "linkWithoutPosition"],
  ["geo:44.125,7.2525;crs=ed50", "linkWithoutPosition"],
  ["https://www.google.com/maps/dir/44.1,7.1/44.2,7.2/@44.15,7.15,12z", "linkWithoutPosition"],
  [
    "https://www.openstreetmap.org/directions?route=44.1,7.1;44.2,7.2#map=12/44.15/7.15",
    "linkWithoutPosition",
  ],
  ["https://maps.example.org/?ll=7.2525,44.125", "linkWithoutPosition"],
  ["https://www.geoportail.gouv.fr/carte?c=807344,5484805", "linkWithoutPosition"],
])("refuses %j and says why", (text, reason) => {
  expect(readCoordinate(text)).toEqual({ ok: false, message: { key: `entry.${reason}` } });
  expect(parseCoordinate(text)).toBeNull();
});

test("reads back any position that the app shows, with either decimal mark", () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((units) => units / 1e5);
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), ({ lat, lng }) => {
      const shown = formatPosition({ lat, lng });
      expect(parseCoordinate(shown)).toEqual({ lat, lng });
      expect(parseCoordinate(shown.replaceAll(".", ","))).toEqual({ lat, lng });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("any text gives a place on Earth or nothing", () => {
  const pieces = [
    ..."0123456789.,- °'\"NSEWO%\0\ud800",
    "44.1",
    "1e999",
    "geo:",
    "https://google.com/maps/@",
  ];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...pieces), maxLength: 24, size: "max" }), (text) => {
      expect(latLngSchema.nullable().safeParse(parseCoordinate(text)).success).toBe(true);
    }),
    { seed: 2, numRuns: 1500 },
  );
  expect(parseCoordinate("4 ".repeat(1e6))).toBeNull();
});

test.skipIf(!data)("every position in coordinates.json gives its expected result", () => {
  const cases = JSON.parse(readFileSync(join(data, "coordinates.json"), "utf8"));
  expect(cases.length).toBeGreaterThan(10);
  for (const { input, expected } of cases) {
    expect.soft(parseCoordinate(input), input).toEqual(expected && { lat: expected[0], lng: expected[1] });
  }
});
