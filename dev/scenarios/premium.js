import { saveEntitlement } from '../../database/entitlementRepository.js';
import { PRODUCT_IDS } from '../../domain/entitlement.js';

export async function seedPremium({ services: { billing }, database, timestamp }) {
  await billing.purchaseOutsideApp(PRODUCT_IDS.yearly);
  const entitlement = await billing.getEntitlement();
  await saveEntitlement(database, { source: 'store', entitlement, timestamp });
}
