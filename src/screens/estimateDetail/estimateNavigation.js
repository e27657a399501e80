import { CommonActions } from '@react-navigation/native';

/**
 * Removes every screen of an estimate from the stack, so that Back never reaches one that no
 * longer fits its status, and opens `routeName` for it if given.
 *
 * @param {object} navigation
 * @param {string} estimateId
 * @param {string} [routeName]
 */
export function replaceEstimateScreens(navigation, estimateId, routeName) {
  navigation.dispatch(state => {
    const routes = state.routes.filter(
      route => route.params?.estimateId !== estimateId,
    );
    if (routeName) {
      routes.push({ name: routeName, params: { estimateId } });
    }
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
