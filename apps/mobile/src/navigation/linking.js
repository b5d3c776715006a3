import { getStateFromPath } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import { CUSTOMER_ROUTES, CUSTOMER_TABS } from './customerRoutes';
import { useOperatorSelectionStore } from '../state/operatorSelection';

export const HOME_STATE = {
  routes: [{ name: 'CustomerTabs', state: { routes: [{ name: 'Home' }] } }],
};

const ROOT_PATH = /^\/?(\?|$)/;
const OPERATOR_PATH = /^\/?Operator(\/|$)/;
const PARENT_PATH = /^\/?(shops|bookings)\/[^/?]+(?=\/[^?])/;

const mapPathsByName = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Operator screens are loaded on demand, so their paths are their route names. */
function parseOperatorPath(path) {
  const [operatorRoute] = getStateFromPath(path).routes;
  const routes = operatorRoute.state?.routes ?? [];
  const hasTabs = routes[0]?.name === 'OperatorTabs';
  const state = { routes: hasTabs ? routes : [{ name: 'OperatorTabs' }, ...routes] };
  return { routes: [{ name: 'Operator', state }] };
}

/** A screen below a shop or a booking gets that parent under it, so Back leads there. */
function parseCustomerPath(path, config) {
  const state = getStateFromPath(path, config);
  const parentPath = path.match(PARENT_PATH)?.[0];
  if (!state || !parentPath) {
    return state ?? HOME_STATE;
  }
  const [tabsRoute, route] = state.routes;
  const [, { name, params }] = getStateFromPath(parentPath, config).routes;
  const { branchId } = route.params;
  const parentRoute = { name, params: { ...params, ...(branchId && { branchId }) } };
  return { routes: [tabsRoute, parentRoute, route] };
}

function parsePath(path, config) {
  // LINE opens the mini-app at its root, which restores the last mode, as a phone's launch does.
  if (ROOT_PATH.test(path) && useOperatorSelectionStore.getState().isOperatorMode) {
    return parseOperatorPath('/Operator');
  }
  return OPERATOR_PATH.test(path) ? parseOperatorPath(path) : parseCustomerPath(path, config);
}

export const linking = {
  prefixes: [createURL('/'), 'tamnat://'],
  // The default drops the link if the phone takes more than 150 ms to report it.
  getInitialURL: getLinkingURL,
  // The sign-in adapter consumes LINE's redirect.
  filter: (url) => !url.includes('line-callback'),
  config: {
    initialRouteName: 'CustomerTabs',
    screens: {
      CustomerTabs: { screens: mapPathsByName(CUSTOMER_TABS) },
      ...mapPathsByName(CUSTOMER_ROUTES),
    },
  },
  getStateFromPath: parsePath,
};
