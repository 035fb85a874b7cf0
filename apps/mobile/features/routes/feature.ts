import { type Feature, worksInField } from '../../app';
import { RouteScreen } from './route-screen';
import { RoutesScreen } from './routes-screen';

export const routes: Feature = {
  tabs: { Routes: { icon: 'route', component: RoutesScreen, shownTo: worksInField } },
  screens: { Route: RouteScreen },
};
