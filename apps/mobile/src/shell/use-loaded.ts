import { useEffect, useState } from 'react';

/**
 * What `load` gives, or undefined while it runs. Pass a memoised function: a
 * new one loads again. A failure goes to the error boundary, which offers a retry.
 */
export function useLoaded<T>(load: () => Promise<T>): T | undefined {
  const [result, setResult] = useState<{ load: unknown; get: () => T }>();
  useEffect(() => {
    let wanted = true;
    const finish = (get: () => T): void => {
      if (wanted) setResult({ load, get });
    };
    load().then(
      (value) => finish(() => value),
      (error: unknown) =>
        finish(() => {
          throw error;
        })
    );
    return () => {
      wanted = false;
    };
  }, [load]);
  return result?.load === load ? result.get() : undefined;
}
