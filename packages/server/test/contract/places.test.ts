import { describe, expect, test } from 'vitest';
import { buildSavedPlace, buildVisit, getRefusal } from '../support/apiClient';
import { startBackends } from './backends';

const getTimestamp = minute =>
  new Date(Date.UTC(2020, 0, 1, 0, minute)).toISOString();
const buildVisitAt = (providerId, minute) =>
  buildVisit(providerId, { visitedAt: getTimestamp(minute) });

describe.each(await startBackends())('$name', ({ signUp }) => {
  async function signUpWithRows(path, rows) {
    const user = await signUp();
    for (const row of rows) await user.callApi('POST', path, row);
    return {
      ...user,
      listRows: async () => (await user.callApi('GET', path)).body,
    };
  }

  describe.each([
    [
      '/places',
      buildSavedPlace,
      { createdAt: expect.any(String) },
      '404 place_not_found',
    ],
    [
      '/history',
      buildVisit,
      { visitedAt: expect.any(String) },
      '404 history_entry_not_found',
    ],
  ])('%s', (path, buildRow, generatedFields, notFoundRefusal) => {
    test('a retried create returns the one stored row', async () => {
      const row = buildRow();
      const { uid, callApi, listRows } = await signUpWithRows(path, [row]);

      const { status, body } = await callApi('POST', path, row);

      expect(status).toBe(201);
      expect(body).toEqual({ ...row, ...generatedFields, uid });
      expect(await listRows()).toEqual([body]);
    });

    test.each([
      ['retried', 1],
      ['first', 0],
    ])(
      'a %s create that arrives after the delete is refused',
      async (_name, createCount) => {
        const row = buildRow();
        const { callApi } = await signUpWithRows(
          path,
          Array(createCount).fill(row)
        );
        expect((await callApi('DELETE', `${path}/${row.id}`)).status).toBe(204);

        expect(getRefusal(await callApi('POST', path, row))).toBe(
          '409 already_deleted'
        );
      }
    );

    test('another account cannot read, change or delete a row', async () => {
      const row = buildRow();
      const owner = await signUpWithRows(path, [row]);
      const other = await signUpWithRows(path, []);

      const update = await other.callApi('PUT', `${path}/${row.id}`, {
        label: 'Work',
        completed: true,
      });
      await other.callApi('DELETE', `${path}/${row.id}`);

      expect(getRefusal(update)).toBe(notFoundRefusal);
      expect(await other.listRows()).toEqual([]);
      expect(await owner.listRows()).toMatchObject([row]);
    });
  });

  test('labels are trimmed, duplicates get a suffix, and the oldest is first', async () => {
    const { listRows } = await signUpWithRows(
      '/places',
      [' Work ', 'Home', 'Home'].map(buildSavedPlace)
    );

    expect((await listRows()).map(({ label }) => label)).toEqual([
      'Work',
      'Home',
      'Home 2',
    ]);
  });

  test.each([
    ['Work', 'Work'],
    ['Home', 'Home 2'],
  ])('renaming Work to %s gives %s', async (label, expectedLabel) => {
    const work = buildSavedPlace('Work');
    const { callApi } = await signUpWithRows('/places', [
      buildSavedPlace('Home'),
      work,
    ]);

    const { body } = await callApi('PUT', `/places/${work.id}`, { label });

    expect(body.label).toBe(expectedLabel);
  });

  test.each([' ', 'x'.repeat(61)])('the label "%s" is refused', async label => {
    const { callApi } = await signUp();

    expect(
      getRefusal(await callApi('POST', '/places', buildSavedPlace(label)))
    ).toBe('400 bad_request');
  });

  test('visits to one place share an entry, with the first id and the latest time', async () => {
    const visits = [1, 3, 2].map(minute => buildVisitAt('node/1', minute));

    const { listRows } = await signUpWithRows('/history', visits);

    expect(await listRows()).toMatchObject([
      { id: visits[0].id, visitedAt: getTimestamp(3) },
    ]);
  });

  test.each([
    ['PUT', { completed: true }, [{ completed: true }]],
    ['DELETE', undefined, []],
  ])(
    "%s with a later visit's id acts on the entry",
    async (method, body, expectedRows) => {
      const visits = [buildVisitAt('node/1', 1), buildVisitAt('node/1', 2)];
      const { callApi, listRows } = await signUpWithRows('/history', visits);

      await callApi(method, `/history/${visits[1].id}`, body);

      expect(await listRows()).toMatchObject(expectedRows);
    }
  );

  test.each([
    [2, 1],
    [4, 0],
  ])(
    'after visits at minutes 1 and 3, a delete tapped at minute %i leaves %i entries',
    async (minute, expectedCount) => {
      const visits = [buildVisitAt('node/1', 1), buildVisitAt('node/1', 3)];
      const { callApi, listRows } = await signUpWithRows('/history', visits);

      await callApi(
        'DELETE',
        `/history/${visits[0].id}?before=${getTimestamp(minute)}`
      );

      expect(await listRows()).toHaveLength(expectedCount);
    }
  );

  test('history lists the newest 100 entries, newest first', async () => {
    const visits = Array.from({ length: 101 }, (_, index) =>
      buildVisitAt(`node/${index}`, index)
    );

    const { listRows } = await signUpWithRows('/history', visits);

    expect(await listRows()).toMatchObject(visits.slice(1).reverse());
  });

  test('clearing history removes only the entries before the tap', async () => {
    const visits = [buildVisitAt('node/1', 1), buildVisitAt('node/2', 2)];
    const { callApi, listRows } = await signUpWithRows('/history', visits);

    await callApi(
      'DELETE',
      `/history?before=${encodeURIComponent(getTimestamp(2))}`
    );

    expect(await listRows()).toMatchObject([visits[1]]);
  });
});
