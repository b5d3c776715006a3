import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { CUSTOMER_ROUTES, CUSTOMER_TABS } from './customerRoutes';

const mapPathsByName = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Operator screens are loaded on demand, so their paths are their route names. */
function parseOperatorPath(path) {
  const [operatorRoute] = getStateFromPath(path).routes;
  const routes = operatorRoute.state?.routes ?? [];
  const hasTabs = routes[0]?.name === 'OperatorTabs';
  const state = { routes: hasTabs ? routes : [{ name: 'OperatorTabs' }, ...routes] };
  return { routes: [{ name: 'Operator', state }] };
}

export const linking = {
  prefixes: [createURL('/'), 'tamnat://'],
  // The sign-in adapter consumes LINE's redirect.
  filter: (url) => !url.includes('line-callback'),
  config: {
    initialRouteName: 'CustomerTabs',
    screens: {
      CustomerTabs: { screens: mapPathsByName(CUSTOMER_TABS) },
      ...mapPathsByName(CUSTOMER_ROUTES),
    },
  },
  getStateFromPath: (path, config) =>
    path.startsWith('/Operator') ? parseOperatorPath(path) : getStateFromPath(path, config),
};
