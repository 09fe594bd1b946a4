// One entry for all of these, since the web build moves whatever two entries share into the first visit.
export { EmergencyScreen } from "@/features/emergency/EmergencyScreen";
export { TripPlanScreen } from "@/features/emergency/TripPlanScreen";
export { NavigationScreen } from "./NavigationScreen";
export { StartScreen } from "./StartScreen";
