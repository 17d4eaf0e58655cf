import { forecastSchema } from '@waypact/core';
import { createFakeWeatherGateway } from '@waypact/dev/server/fake-weather-gateway';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { createTestUser, type TestUser } from '@waypact/dev/testing/test-users';
import { millisecondsInHour } from 'date-fns/constants';
import Fastify from 'fastify';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { createOpenMeteoGateway } from '../src/gateways/weather';

const POSITION = { lat: 47.14, lon: 9.52 };
const HOURLY = {
  time: [1_782_900_000, 1_782_903_600, 1_782_907_200],
  temperature_2m: [18.4, 19.1, null],
  weather_code: [2, 61, null],
  wind_speed_10m: [7.2, 11, null],
  precipitation_probability: [10, null, null],
};

const handleRequest = vi.fn();
const weatherServer = Fastify({ forceCloseConnections: true }).get('/v1/forecast', (request, reply) =>
  handleRequest({ ...request.query }, reply),
);
let weatherUrl: string;
let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  weatherUrl = await weatherServer.listen({ host: '127.0.0.1', port: 0 });
  server = await startTestServer({ dependencies: { weather: createOpenMeteoGateway(weatherUrl) } });
  user = await createTestUser(server);
});
afterAll(() => Promise.all([server.close(), weatherServer.close()]));
beforeEach(() => {
  handleRequest.mockReset().mockReturnValue({ hourly: HOURLY });
  // Each test starts a new hour, for which nothing is cached.
  server.clock.advanceTime(millisecondsInHour - (server.clock.getTime().valueOf() % millisecondsInHour));
});

it('requests rounded coordinates, and returns the hours that have data', async () => {
  const forecast = await user.requestBody('GET', '/weather?lat=47.141592&lon=9.521538');

  expect(handleRequest.mock.calls[0][0]).toEqual({
    latitude: '47.14',
    longitude: '9.52',
    hourly: 'temperature_2m,weather_code,wind_speed_10m,precipitation_probability',
    forecast_hours: '24',
    timeformat: 'unixtime',
  });
  expect(forecast.hours).toEqual([
    {
      time: '2026-07-01T10:00:00.000Z',
      temperatureC: 18.4,
      weatherCode: 2,
      windSpeedKmh: 7.2,
      precipitationProbability: 10,
    },
    {
      time: '2026-07-01T11:00:00.000Z',
      temperatureC: 19.1,
      weatherCode: 61,
      windSpeedKmh: 11,
      precipitationProbability: null,
    },
  ]);
});

it('shares one upstream request between nearby positions, until the hour ends', async () => {
  await Promise.all(['47.141', '47.142'].map((lat) => user.requestBody('GET', `/weather?lat=${lat}&lon=9.52`)));
  await user.requestBody('GET', '/weather?lat=47.139&lon=9.52');
  expect(handleRequest).toHaveBeenCalledTimes(1);

  server.clock.advanceTime(millisecondsInHour);
  await user.requestBody('GET', '/weather?lat=47.139&lon=9.52');
  expect(handleRequest).toHaveBeenCalledTimes(2);
});

it.each([
  [
    'an error status',
    (reply) => reply.code(400).send({ error: true, reason: 'No data is available for this location' }),
  ],
  ['HTML', (reply) => reply.type('text/html').send('<html></html>')],
  ['another JSON shape', (reply) => reply.send({ hourly: [] })],
  ['only null values', (reply) => reply.send({ hourly: { ...HOURLY, temperature_2m: [null, null, null] } })],
])('returns 503 for %s, and does not cache the failure', async (_title, sendResponse) => {
  handleRequest.mockImplementationOnce((_query, reply) => sendResponse(reply));
  expect(await user.sendRequest('GET', '/weather?lat=1&lon=2')).toMatchObject({
    status: 503,
    body: { error: { code: 'weather_unavailable' } },
  });
  expect((await user.sendRequest('GET', '/weather?lat=1&lon=2')).status).toBe(200);
});

it.each(['/', '/v1', '/v1/forecast'])('accepts a WEATHER_URL that ends in %s', async (suffix) => {
  expect((await createOpenMeteoGateway(weatherUrl + suffix).fetchForecast(POSITION)).hours).toHaveLength(2);
});

it('fails without WEATHER_URL', async () => {
  await expect(createOpenMeteoGateway(undefined).fetchForecast(POSITION)).rejects.toMatchObject({
    code: 'weather_unavailable',
  });
});

it('has a fake that returns a valid forecast', async () => {
  expect(forecastSchema.parse(await createFakeWeatherGateway().fetchForecast(POSITION)).hours).toHaveLength(24);
});

it('times out on a server that never responds', async () => {
  handleRequest.mockReturnValue(new Promise(() => {}));
  await expect(createOpenMeteoGateway(weatherUrl, 50).fetchForecast(POSITION)).rejects.toThrow('TimeoutError');
});
