import { distanceM, type LatLng, type Route } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { describeFailure } from "@/api/failure";
import { MapView } from "@/features/map/MapView";
import { useWords } from "@/i18n/words";
import { ListItem } from "@/ui/ListItem";
import { Muted } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { keepRoute, keptRoutes, SAME_JOURNEY_M } from "./keptRoutes";
import { LEGS } from "./legs";
import { describeDriveTime, GapNotice, RouteSteps } from "./RouteSteps";
import { describeLine, serverRouter, straightLineRouter } from "./router";

async function shuttleRoute(from: LatLng, to: LatLng): Promise<Route> {
  const route = await serverRouter.route(from, to);
  keepRoute("shuttle", to, route);
  return route;
}

/** Two canyons may share their departure car park and not their arrival one. */
function startsNear({ geometry }: Route, place: LatLng): boolean {
  const [lng = 0, lat = 0] = geometry.coordinates[0] ?? [];
  return distanceM(place, { lat, lng }) <= SAME_JOURNEY_M;
}

/** The drive from the arrival car park to the departure one. It needs no position. */
export function ShuttleItem({ from, to }: { from: LatLng; to: LatLng }): ReactElement {
  const words = useWords();
  const { t, measures, language } = words;
  const [isOpen, setOpen] = useState(false);
  const { data: fetched, error } = useQuery({
    queryKey: ["shuttle", from, to, language],
    queryFn: () => shuttleRoute(from, to),
    meta: { isPublic: true },
  });
  const { data: kept } = useQuery({
    queryKey: ["kept-shuttle", from, to],
    queryFn: () => keptRoutes(to, ["shuttle"]),
    gcTime: 0,
    meta: { isPublic: true },
  });
  const route = fetched ?? kept?.find((other) => startsNear(other, from));
  const places = useMemo(() => ({ arrivalParking: from, departureParking: to }), [from, to]);
  const line = useMemo(() => route?.geometry.coordinates.map(([lng, lat]) => ({ lat, lng })), [route]);
  const summary = route
    ? `${measures.distance(route.distance)} · ${describeDriveTime(route.duration, words)}`
    : t("navigate.shuttle.straight", { way: describeLine(straightLineRouter.route(from, to), words) });
  const title = t("navigate.shuttle.title");
  return (
    <>
      <ListItem icon={LEGS.shuttle.icon} title={title} detail={summary} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Muted>{`${t("navigate.shuttle.direction")}\n${summary}`}</Muted>
          <View style={styles.map}>
            <MapView canyon={places} route={line} fix={null} />
          </View>
          {route ? (
            <>
              <GapNotice route={route} />
              <RouteSteps steps={route.steps} />
            </>
          ) : (
            error && <Notice tone="neutral" text={describeFailure(error)} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 260, borderRadius: 14, overflow: "hidden" } });
