import { type Canyon, canyonSchema } from "@canyon-topo/core";
import { path, type RequestOptions, request } from "./request";

export function fetchCanyon(id: string, options?: RequestOptions): Promise<Canyon> {
  return request(path`/canyons/${id}`, canyonSchema, options);
}
