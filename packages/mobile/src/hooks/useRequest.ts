// Runs an asynchronous load and reports its progress. Stale replies are ignored.
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useRuntime } from './useRuntime';

export type RequestState<Data> =
  | { status: 'loading' }
  | { status: 'success'; data: Data }
  | { status: 'error'; error: unknown };

export type RequestResult<Data> = RequestState<Data> & { retry: () => void };

/**
 * Runs `loadData` whenever its identity changes, so wrap it in useCallback. A
 * failed load runs again when the connection returns.
 */
export function useRequest<Data>(
  loadData: () => Promise<Data>
): RequestResult<Data> {
  const { connectivity } = useRuntime().devices;
  const [retryCount, setRetryCount] = useState(0);
  const attempt = useMemo(
    () => ({ loadData, retryCount }),
    [loadData, retryCount]
  );
  const [settled, setSettled] = useState<{
    attempt: typeof attempt;
    state: RequestState<Data>;
  }>();
  const retry = useCallback(() => setRetryCount(count => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    function settleAttempt(state: RequestState<Data>): void {
      if (isCurrent) setSettled({ attempt, state });
    }
    attempt.loadData().then(
      data => settleAttempt({ status: 'success', data }),
      (error: unknown) => settleAttempt({ status: 'error', error })
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt]);

  const state: RequestState<Data> =
    settled?.attempt === attempt ? settled.state : { status: 'loading' };
  const hasFailed = state.status === 'error';

  useEffect(
    () =>
      connectivity.watchOnline(isOnline => {
        if (isOnline && hasFailed) retry();
      }),
    [connectivity, hasFailed, retry]
  );

  return { ...state, retry };
}
