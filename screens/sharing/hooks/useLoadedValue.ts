import { useEffect, useState } from 'react';

type LoadResult<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'loaded'; readonly value: Value }
  | { readonly status: 'failed'; readonly error: unknown };

/** Calls `load` on mount, when its identity changes, and on `reload`. */
export function useLoadedValue<Value>(load: () => Promise<Value>): {
  readonly result: LoadResult<Value>;
  readonly reload: () => void;
} {
  const [result, setResult] = useState<LoadResult<Value>>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt]);
  return {
    result,
    reload() {
      setResult({ status: 'loading' });
      setAttempt(attempt + 1);
    },
  };
}
