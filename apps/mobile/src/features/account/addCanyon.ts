import { router } from "expo-router";
import { newId } from "@/platform/crypto";

/** A draft is kept on the device, so sign-in can wait until it is sent. */
export function addCanyon(): void {
  router.push(`/edit/${newId()}?new=1`);
}
