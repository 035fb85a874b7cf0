import { consoleRoutes } from '../console-api';
import { restRoutes } from '../rest';
import { accessRoutes } from '../sign-in/access-routes';
import { hostedRoutes } from '../sign-in/hosted-routes';
import { exportRoutes, importRoutes } from '../transfer/routes';
import type { RouteGroup } from './api';
import { operatorRoutes } from './operator-routes';
import { syncRoutes } from './sync-routes';
import { webAppRoutes } from './web-apps';

export const ROUTE_GROUPS: RouteGroup[] = [
  syncRoutes,
  restRoutes,
  consoleRoutes,
  importRoutes,
  exportRoutes,
  accessRoutes,
  hostedRoutes,
  operatorRoutes,
  webAppRoutes,
];
