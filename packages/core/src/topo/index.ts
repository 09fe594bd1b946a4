export { OBSTACLE_ICONS } from "./icons";
export * from "./layout";
export * from "./legend";
export type { Ink, Label, Picture } from "./marks";
export { describeObstacles, type ObstacleWords, obstacleTitle, type Reader } from "./words";
