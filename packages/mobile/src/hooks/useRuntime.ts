// Returns the app's devices, stores and features.
import { useContext } from 'react';
import { RuntimeContext } from '../context/RuntimeContext';
import type { Runtime } from '../runtime';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime)
    throw new Error('useRuntime was called outside RuntimeContext.');
  return runtime;
}
