// The map:import command, run as a process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { withTemporaryFile } from '../../dev/temporaryFiles';
import { runAdminStatement } from '../../src/services/db/createDatabase';
import { importDrawing, searchNames, setUpMap } from '../support/drawnMap';
import { drawCafeMap, listMapSchemas } from './cafeMap';
import { FIXTURE_DIRECTORY, VILLAGE_PBF } from './village';

const SCRIPT_PATH = path.join(
  import.meta.dirname,
  '../../src/scripts/importMap.ts'
);

const fixture = setUpMap();

beforeEach(async () => {
  await importDrawing(fixture.database, drawCafeMap('Old'));
});

function startImport(fileArgument, databaseUrl = fixture.databaseUrl) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, fileArgument],
    {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        INIT_CWD: FIXTURE_DIRECTORY,
      },
    }
  );
  const result = Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]).then(([stdout, stderr, [exitCode]]) => ({ stdout, stderr, exitCode }));
  return { child, result };
}

/** Calls `interrupt` when an import has written every table and is about to activate them. */
async function interruptImport(interrupt) {
  const { pool } = fixture.database;
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query('begin; lock table active_map in share mode');
    const { child, result } = startImport('village.osm');
    const backendPid = await vi.waitUntil(
      async () => {
        const { rows } = await pool.query(
          "select pid from pg_stat_activity where datname = current_database() and wait_event = 'relation'"
        );
        return rows[0]?.pid;
      },
      { timeout: 50_000 }
    );
    await interrupt({ child, backendPid });
    return await result;
  } finally {
    lockHolder.release(true);
  }
}

test('creates and migrates a missing database, imports a relative path and prints the counts', async () => {
  const databaseUrl = new URL(fixture.databaseUrl);
  databaseUrl.pathname += '_new';
  onTestFinished(() =>
    runAdminStatement(
      databaseUrl.href,
      `drop database ${databaseUrl.pathname.slice(1)} with (force)`
    )
  );

  const result = await startImport('village.osm.pbf', databaseUrl.href).result;

  expect(result).toEqual({
    stdout: 'Imported 1 street, 2 addresses and 2 places.\n',
    stderr: '',
    exitCode: 0,
  });
});

test('a truncated file gets one line on stderr, and the old map keeps serving', async () => {
  const result = await withTemporaryFile(
    'cut.osm.pbf',
    VILLAGE_PBF.subarray(0, -10),
    filePath => startImport(filePath).result
  );

  expect(result).toEqual({
    stdout: '',
    stderr: expect.stringMatching(
      /^Cannot import .*cut\.osm\.pbf: it is truncated.*\n$/
    ),
    exitCode: 1,
  });
  expect(await searchNames(fixture, 'cafe')).toEqual(['Old']);
});

test('an import that is killed halfway leaves only the old map', async () => {
  await interruptImport(({ child }) => child.kill('SIGKILL'));

  expect(await searchNames(fixture, 'cafe')).toEqual(['Old']);
  expect(await listMapSchemas(fixture.database)).toHaveLength(1);
});

test('an import succeeds after one that was killed', async () => {
  await interruptImport(({ child }) => child.kill('SIGKILL'));

  await importDrawing(fixture.database, drawCafeMap('New'));

  expect(await searchNames(fixture, 'cafe')).toEqual(['New']);
});

test('an import that loses its connection fails with one line', async () => {
  const result = await interruptImport(({ backendPid }) =>
    fixture.database.pool.query('select pg_terminate_backend($1)', [backendPid])
  );

  expect(result).toMatchObject({
    stderr: expect.stringMatching(/^Cannot store .*DATABASE_URL.*\n$/),
    exitCode: 1,
  });
});
