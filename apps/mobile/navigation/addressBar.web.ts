import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import { isPlace, stackTo, type StackRoutes } from './routes';

function stackFromQuery(query: string) {
  const { screen = null, ...params } = Object.fromEntries(new URLSearchParams(query));
  return isPlace(screen) ? stackTo(screen, params) : undefined;
}

/** The screen lives in the query, so Back and reload work while every path stays the API's. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  getStateFromPath: (path) => stackFromQuery(path.split('?')[1] ?? '') ?? stackTo('TeamList'),
  getPathFromState(state) {
    const route = findFocusedRoute(state);
    if (!route || route.name === 'TeamList') return '/';
    const params = Object.entries(route.params ?? {}).filter(
      ([, value]) => typeof value === 'string',
    );
    return `/?${new URLSearchParams({ screen: route.name === 'TeamHome' ? 'Roster' : route.name, ...Object.fromEntries(params) })}`;
  },
};

export const stackFromAddress = () => stackFromQuery(location.search);

/** So that whoever signs in next starts at their teams, and not where the last person was. */
export const clearAddress = (): void => history.replaceState(null, '', '/');
