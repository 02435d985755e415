/** Opens routeName, or returns to it if it is already in the stack, as Tabs always is. */
export function openRoute(navigation, routeName, params) {
  // A nested navigator ignores a params object that it has already handled, so it gets a copy.
  navigation.navigate(routeName, params && { ...params }, { pop: true });
}
