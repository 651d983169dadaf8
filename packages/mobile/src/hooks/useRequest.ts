// Runs an asynchronous load and reports its progress. Stale replies are ignored.
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { SystemState } from '../stores/system';
import { useRuntime } from './useRuntime';

type RequestState<Data> =
  | { status: 'loading' }
  | { status: 'success'; data: Data }
  | { status: 'error'; error: unknown };

export type RequestResult<Data> = RequestState<Data> & { retry: () => void };

function hasRecovered(
  { isOnline, permissions }: SystemState,
  previous: SystemState
): boolean {
  return (
    (isOnline && !previous.isOnline) ||
    (permissions.location === 'granted' &&
      previous.permissions.location !== 'granted')
  );
}

/**
 * Runs `loadData` whenever its identity changes, so wrap it in useCallback. A
 * failed load runs again when the connection returns or location is allowed.
 */
export function useRequest<Data>(
  loadData: () => Promise<Data>
): RequestResult<Data> {
  const { system } = useRuntime().stores;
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
      system.subscribe((current, previous) => {
        if (hasFailed && hasRecovered(current, previous)) retry();
      }),
    [system, hasFailed, retry]
  );

  return { ...state, retry };
}
