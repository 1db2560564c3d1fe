import type { ProfileFlags } from '@/engine/household/profile';
import type { TransferKind } from '@/engine/household/types';
import { hasAmount, hasEarnings, type ProfileFormValues } from '@/engine/profile-form/values';

/** What earlier answers suggest. The user can change these. */
function getSuggestedFlags({ publicTransfers, earners, vehicles }: ProfileFormValues): ProfileFlags {
  const receivesTransfer = (kind: TransferKind): boolean =>
    publicTransfers.some((transfer) => transfer.kind === kind && hasAmount(transfer.amount));
  return {
    tenant: false,
    homeowner: false,
    disabled:
      receivesTransfer('disabilityAllowance') ||
      vehicles.some(({ purpose }) => purpose === 'disabilityUse') ||
      earners.some((earner) => hasEarnings(earner) && earner.groups.includes('vocationalRehab')),
    severelyDisabled: receivesTransfer('disabilityPension'),
    vehicleOwner: false,
    elderly: receivesTransfer('basicPension'),
    schoolChild: false,
  };
}

/** What other answers imply. The user cannot change these. */
export function getImpliedFlags(values: ProfileFormValues): Partial<ProfileFlags> {
  const flags: Partial<ProfileFlags> = { vehicleOwner: values.vehicles.length > 0 };
  if (values.tenure === 'renting') flags.tenant = true;
  if (values.tenure === 'owning') flags.homeowner = true;
  if (values.flags.severelyDisabled ?? getSuggestedFlags(values).severelyDisabled) flags.disabled = true;
  return flags;
}

export function resolveFlags(values: ProfileFormValues): ProfileFlags {
  return { ...getSuggestedFlags(values), ...values.flags, ...getImpliedFlags(values) };
}
