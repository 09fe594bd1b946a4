import { expect } from "@playwright/test";

export const mapOf = (page) => page.getByTestId("map").filter({ visible: true });

/** Polls the properties of what a layer has put on screen, or just one of them: drawn(page, "pin", "name").toContain(…). */
export function drawn(page, layer, property) {
  const read = ({ map }, [id, name]) =>
    (map?.getLayer(id) ? map.queryRenderedFeatures({ layers: [id] }) : []).map(({ properties }) =>
      name ? properties[name] : properties,
    );
  return expect.poll(() => mapOf(page).evaluate(read, [layer, property]), { message: `The layer ${layer}` });
}

/** Until the camera is still and every tile has come or failed. */
export function mapSettled(page) {
  return expect.poll(() => mapOf(page).evaluate(({ map }) => map?.loaded() && !map.isMoving())).toBe(true);
}

export async function tapMapAt(page, { lat, lng }) {
  await mapSettled(page);
  const { x, y } = await mapOf(page).evaluate(({ map }, place) => map.project(place), { lat, lng });
  await mapOf(page).click({ position: { x, y } });
}

export const lookAt = (page, { lat, lng }, zoom) =>
  mapOf(page).evaluate(({ map }, camera) => void map.jumpTo(camera), { center: { lat, lng }, zoom });
