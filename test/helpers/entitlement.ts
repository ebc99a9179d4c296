import { runWrite } from '../../src/database/write/runWrite';
import { writeEntitlement } from '../../src/services/entitlement/entitlement';
import type { ServiceContext } from '../../src/services/serviceContext';

/** Sets the cached entitlement without asking the store. */
export function setTier(context: ServiceContext, tier: 'free' | 'pro') {
  return runWrite(context, (writer) => writeEntitlement(writer, tier === 'pro'));
}
