// The request hook's handling of replies that arrive out of order.
import { act, renderHook } from '@testing-library/react-native';
import { RuntimeContext } from '../../src/context/RuntimeContext';
import { useRequest } from '../../src/hooks/useRequest';
import { createStores } from '../../src/stores';

function renderRequest(loadData) {
  const runtime = { stores: createStores() };
  return renderHook(useRequest, {
    initialProps: loadData,
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    ),
  });
}

test('ignores a slow reply to an earlier load', async () => {
  let resolveFirstLoad;
  const { result, rerender } = renderRequest(
    () => new Promise(resolve => (resolveFirstLoad = resolve))
  );
  await act(async () => rerender(async () => 'second'));
  await act(async () => resolveFirstLoad('first'));
  expect(result.current).toMatchObject({ status: 'success', data: 'second' });
});

test('hides the old data while a new load is pending', async () => {
  const { result, rerender } = renderRequest(async () => 'first');
  await act(async () => {});
  rerender(() => new Promise(() => {}));
  expect(result.current.status).toBe('loading');
});
