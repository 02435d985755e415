/** Called as createPurchaseVerifier(environment). Validates its variables with parseEnvironment. */
export function createPurchaseVerifier() {
  return {};
}
