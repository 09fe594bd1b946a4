import { type ComponentType, type ReactElement, useEffect, useState } from "react";
import { Loading } from "./states";

/**
 * A component whose code the web app fetches when it is first shown, to keep the first visit light.
 * Not `React.lazy`: each frame of the spinner restarts a suspended render, so on a slow phone it never ends.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;
  return function Deferred(props: Props): ReactElement {
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    useEffect(() => {
      if (Loaded) return setOutcome({});
      load().then(
        (component) => {
          Loaded = component;
          setOutcome({});
        },
        (error) => setOutcome({ error }),
      );
    }, []);
    if (outcome?.error) throw outcome.error;
    return Loaded ? <Loaded {...props} /> : <Loading />;
  };
}
