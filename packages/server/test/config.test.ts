// The settings, and the one-line failures at startup.
import { readFileSync } from 'node:fs';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { parseServerConfig } from '../src/config/environment';
import { startHttpServer } from '../src/httpServer';
import { startDatabaseProxy } from './support/databaseProxy';
import { runScript } from './support/runScript';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgresql://localhost/noonward',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'no-reply@example.test',
  WEARABLE_SECRET: 'factory key',
};

test('optional settings have safe defaults', () => {
  expect(parseServerConfig(REQUIRED_SETTINGS)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: ['loopback'],
    WARRANTY_MONTHS: 24,
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is named', name => {
  expect(() =>
    parseServerConfig({ ...REQUIRED_SETTINGS, [name]: undefined })
  ).toThrow(`${name} is not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/noonward'],
  ['PORT', '70000'],
  ['SMTP_URL', 'mail.example.test'],
  ['MAIL_FROM', 'Noonward'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['REQUESTS_PER_MINUTE', 'many'],
  ['WARRANTY_MONTHS', '0'],
])('%s=%s is named as invalid', (name, value) => {
  expect(() =>
    parseServerConfig({ ...REQUIRED_SETTINGS, [name]: value })
  ).toThrow(`${name} is invalid`);
});

test.each([
  ['false', 0],
  ['2', 2],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s is read as %j', (TRUST_PROXY, expected) => {
  expect(
    parseServerConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY }).TRUST_PROXY
  ).toEqual(expected);
});

test('.env.example lists every server setting', () => {
  const example = readFileSync(
    new URL('../../../.env.example', import.meta.url),
    'utf8'
  );

  for (const name of Object.keys(parseServerConfig(REQUIRED_SETTINGS))) {
    expect(example).toContain(`\n${name}=`);
  }
});

test('with PostgreSQL down, the server exits with one line that names DATABASE_URL', async () => {
  const proxy = await startDatabaseProxy(REQUIRED_SETTINGS.DATABASE_URL);
  onTestFinished(proxy.stop);
  proxy.cutConnections();

  const { exitCode, stderr } = await runScript('server.ts', [], {
    ...REQUIRED_SETTINGS,
    DATABASE_URL: proxy.url,
  });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^.*DATABASE_URL.*\n$/);
});

test('a port that is in use is reported with the name PORT', async () => {
  const server = await startHttpServer(express(), '127.0.0.1', 0);
  onTestFinished(server.stop);
  const port = Number(new URL(server.url).port);

  await expect(startHttpServer(express(), '127.0.0.1', port)).rejects.toThrow(
    `PORT ${port}`
  );
});
