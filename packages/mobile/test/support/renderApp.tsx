// Renders the real App on the test runtime.
import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { StubRouteMap } from './StubRouteMap';
import { startTestRuntime } from './testRuntime';

const RENDER_INTERVAL_MS = 1000;

export async function renderApp(options) {
  // FlatList and React Navigation use global timers, not the Clock.
  jest.useFakeTimers();
  const app = await startTestRuntime(options);

  /** Renders after each simulated second, so that effects can start their timers. */
  async function advanceTime(durationMs) {
    let remainingMs = durationMs;
    do {
      const stepMs = Math.min(remainingMs, RENDER_INTERVAL_MS);
      await act(async () => {
        await app.clock.advanceTime(stepMs);
        jest.advanceTimersByTime(stepMs);
      });
      remainingMs -= stepMs;
    } while (remainingMs > 0);
  }

  /** Applies a change from outside React, such as a store update, and renders. */
  async function applyChange(change) {
    await act(async () => {
      change();
      await app.clock.advanceTime(0);
    });
  }

  render(<App runtime={app.runtime} RouteMap={StubRouteMap} />);
  await advanceTime(0);
  return {
    ...app,
    advanceTime,
    applyChange,
    answerDialog: isConfirmed =>
      applyChange(() => app.phone.store.getState().dialog.answer(isConfirmed)),
  };
}
