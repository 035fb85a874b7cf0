import type { Api, Services } from '../http/api';
import { readRoutes } from './read-routes';
import { writeRoutes } from './write-routes';

export function consoleRoutes(app: Api, services: Services): void {
  readRoutes(app, services);
  writeRoutes(app, services);
}
