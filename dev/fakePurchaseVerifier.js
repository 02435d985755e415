/** Called as createFakePurchaseVerifier({ clock }). */
export function createFakePurchaseVerifier() {
  return {};
}
