import type { Row } from '../database/tables';
import type { Actor } from '../services/actor';

export function operatorOf(merchant: Row<'merchants'>): Actor {
  return {
    merchantId: merchant.id,
    role: 'operator',
    userId: null,
    userName: 'Head office',
    deviceId: null,
    shift: null,
    terms: {
      currency: merchant.currency,
      minLoad: merchant.min_load,
      maxLoad: merchant.max_load,
      maxBalance: merchant.max_balance,
      pointsPerDollar: merchant.points_per_dollar,
      voidWindowMinutes: merchant.void_window_minutes,
    },
  };
}
