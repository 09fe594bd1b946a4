// Imported as "@canyon-topo/core/recording", apart from the rest, since only the editor needs it.
export * from "./clean";
export * from "./cuts";
export * from "./split";
export * from "./waypoints";
