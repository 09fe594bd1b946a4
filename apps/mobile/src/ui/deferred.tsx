import { type ComponentType, lazy, type ReactElement, Suspense } from "react";
import { Loading } from "./states";

/** A component whose code the web app fetches when it is first shown, to keep the first visit light. */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function Deferred(props: Props): ReactElement {
    return (
      <Suspense fallback={<Loading />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
