import { createFakeClock } from './fakeClock.js';
import { createFakeCompanionModel } from './fakeCompanionModel.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';

const DEFAULT_CONFIGURATION = { hashSecret: 'development', trustProxy: false, logger: false };

/** Returns the argument of buildApp, with a stand-in for all that `overrides` omits but `database`. */
export function createBackendDependencies({
  clock = createFakeClock(),
  configuration,
  ...overrides
}) {
  return {
    clock,
    companionModel: createFakeCompanionModel(),
    configuration: { ...DEFAULT_CONFIGURATION, ...configuration },
    mailer: createFakeMailer(),
    purchaseVerifier: createFakePurchaseVerifier({ clock }),
    ...overrides,
  };
}
