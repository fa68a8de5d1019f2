/** A boolean that tests and the dev panel set. It stands in for Connectivity and AppLifecycle. */
export type Switch = {
  get(): boolean;
  set(value: boolean): void;
  subscribe(listener: (value: boolean) => void): () => void;
};

export function createSwitch(initialValue: boolean): Switch {
  let value = initialValue;
  const listeners = new Set<(value: boolean) => void>();
  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      for (const listener of listeners) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
  };
}
