import { allow, deny, type Facts, type Refusal, type Verdict } from '@giftcards/rules';
import { forbidden } from './refused';

/** A tablet's open shift. */
export interface OpenShift {
  id: string;
  storeId: string;
  storeName: string;
  storeActive: boolean;
  userIsOfStore: boolean;
}

/** Who posts an operation. The operator has no user id, no tablet and no shift. */
export interface Actor extends Pick<Facts, 'role' | 'terms'> {
  merchantId: string;
  userId: string | null;
  userName: string;
  deviceId: string | null;
  shift: OpenShift | null;
}

export const NO_OPEN_SHIFT: Refusal = {
  code: 'no_open_shift',
  message: 'This shift is not open on this tablet. Open a shift to continue.',
};

export function shiftIsElsewhere({ storeName }: OpenShift): Refusal {
  return forbidden(
    `This tablet has a shift open at ${storeName}, which is not one of your stores.`,
  );
}

export function storeIsInactive(storeName: string): Refusal {
  return forbidden(`${storeName} is not active. Contact the program administrator.`);
}

/** The shift, if `shiftId` is open on the actor's tablet and the actor may post on it. */
export function judgeShift({ shift }: Actor, shiftId: string | undefined): Verdict<OpenShift> {
  if (!shift || shift.id !== shiftId) return deny(NO_OPEN_SHIFT);
  if (!shift.userIsOfStore) return deny(shiftIsElsewhere(shift));
  return shift.storeActive ? allow(shift) : deny(storeIsInactive(shift.storeName));
}
