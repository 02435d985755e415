import { requireNativeModule } from 'expo';
import { createBilling } from './billing.js';

export const storeBilling = createBilling(requireNativeModule('StoreBilling'));
