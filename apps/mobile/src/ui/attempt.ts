import { describeFailure } from "@/api/failure";
import { toast } from "@/platform/toast";

/** Runs what a tap asked for, and tells the person if it fails. Resolves to whether it worked. */
export async function attempt(action: () => unknown): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    toast(describeFailure(error), "error");
    return false;
  }
}
