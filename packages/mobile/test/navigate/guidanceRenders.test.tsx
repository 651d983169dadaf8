// How often the Guidance screen renders while fixes and compass readings arrive.
import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import { openApp } from '../support/screenActions';
import { StubRouteMap } from '../support/StubRouteMap';

async function profileGuidance() {
  const app = await openApp();
  const onCommit = jest.fn();
  screen.unmount();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App runtime={app.runtime} RouteMap={StubRouteMap} />
    </Profiler>
  );
  await app.startGuidance();
  onCommit.mockClear();
  return { ...app, onCommit };
}

test('standing and turning on the spot causes no render', async () => {
  const app = await profileGuidance();
  for (let bearingDeg = 0; bearingDeg < 90; bearingDeg += 10) {
    await app.applyChange(() => app.walker.setPose({ bearingDeg }));
    await app.advanceTime(1000);
  }
  expect(app.onCommit).not.toHaveBeenCalled();
});

test('the Arrow view renders for fewer than half of the fixes of a walk', async () => {
  const app = await profileGuidance();
  await app.walkFor(60_000);
  expect(app.onCommit).toHaveBeenCalled();
  expect(app.onCommit.mock.calls.length).toBeLessThan(30);
});
