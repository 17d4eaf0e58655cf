import { createOpenMeteoGateway, type WeatherGateway } from '@waypact/server/gateways/weather';

export function createFakeWeatherGateway(): WeatherGateway {
  return createOpenMeteoGateway(undefined);
}
