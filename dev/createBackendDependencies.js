import { createFakeClock } from './fakeClock.js';
import { createFakeCompanionModel } from './fakeCompanionModel.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';

const DEFAULT_CONFIGURATION = { hashSecret: 'development', trustProxy: false, logger: false };

/** Returns the argument of buildApp, with a stand-in for all that `overrides` omits but `database`. */
export function createBackendDependencies({ configuration, ...overrides }) {
  return {
    clock: createFakeClock(),
    companionModel: createFakeCompanionModel(),
    configuration: { ...DEFAULT_CONFIGURATION, ...configuration },
    mailer: createFakeMailer(),
    purchaseVerifier: createFakePurchaseVerifier(),
    ...overrides,
  };
}
