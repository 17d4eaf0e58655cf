import { expect, it } from 'vitest';

import { parseConfig, serverConfigSchema } from '../src/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://waypact@/waypact?host=/var/run/postgresql',
  SMTP_URL: 'smtps://user:password@mail.waypact.test:465',
  MAIL_FROM: 'Waypact <sign-in@waypact.test>',
  PUBLIC_URL: 'https://waypact.test/',
};

const INVALID_VALUES_BY_NAME = {
  DATABASE_URL: ['mysql://localhost/waypact', 'postgres://waypact:pass#word@localhost/waypact'],
  DATA_DIRECTORY: ['package.json', 'package.json/data'],
  SMTP_URL: ['mail.waypact.test:465', 'smtp://'],
  MAIL_FROM: ['Waypact', 'Waypact <@>'],
  PUBLIC_URL: ['waypact.test', 'http://waypact.test', 'https://waypact.test/app'],
  PORT: ['http', '65536'],
  TRUSTED_PROXY_COUNT: ['true', '-1'],
  REDIS_URL: ['localhost:6379', 'redis:'],
  WEATHER_URL: ['localhost:8080'],
  DATABASE_POOL_SIZE: ['1'],
  DATABASE_TIMEOUT_MS: ['30s', '9999999999'],
  API_REQUESTS_PER_MINUTE: ['599'],
  TILE_CACHE_MB: ['0'],
  APPLICATION_ID: ['waypact'],
  APPLE_TEAM_ID: ['team'],
  ANDROID_CERT_FINGERPRINTS: ['AB:CD,EF:01'],
  LOG_LEVEL: ['verbose'],
};

function parseSettings(settings = {}) {
  return parseConfig(serverConfigSchema, { ...REQUIRED_SETTINGS, ...settings });
}

it('accepts the required settings, and treats a blank value as unset', () => {
  expect(parseSettings({ PORT: ' ' })).toMatchObject({ PORT: 3000, PUBLIC_URL: 'https://waypact.test' });
});

it.each(Object.keys(REQUIRED_SETTINGS))('names a missing %s', (name) => {
  expect(() => parseSettings({ [name]: undefined })).toThrow(new RegExp(`^${name} is required$`));
});

it.each(Object.entries(INVALID_VALUES_BY_NAME))('names an invalid %s in one line', (name, values) => {
  for (const value of values)
    expect(() => parseSettings({ [name]: value }), value).toThrow(new RegExp(`^${name} is invalid: .+$`));
});
