export const BILLING_RESULTS = ['success'];

export function createFakeBilling() {
  return {};
}
