export { OBSTACLE_ICONS } from "./icons";
export * from "./layout";
export * from "./legend";
export type { Ink, Picture } from "./marks";
export { describeObstacles, type ObstacleWords, obstacleTitle } from "./words";
