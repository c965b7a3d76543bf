/**
 * Applies a screen's action to that screen's own route, and ignores it once the route is removed.
 * By default `goBack` and `replace` act on the top route, so a write that finishes after its screen
 * was closed or covered would close a different screen.
 */
export function createRouterOverrides(stackRouter) {
  return {
    getStateForAction(state, action, options) {
      const isSourceRemoved =
        action.source && !state.routes.some(({ key }) => key === action.source);
      if (isSourceRemoved) return state;
      return stackRouter.getStateForAction(state, { ...action, target: state.key }, options);
    },
  };
}
