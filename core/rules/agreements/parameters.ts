import type { Minutes } from '../../time/units';

/** The company's settings that can change from a date on. */
export interface WorkParameters {
  toleranceMin: Minutes;
  dailyToleranceMin: Minutes;
  bankEnabled: boolean;
  bankExpiryMonths: number;
  geofenceRequired: boolean;
  photoRequired: boolean;
}

/** The tolerances are those of CLT art. 58 §1, and the expiry that of art. 59 §5. */
export const defaultParameters: WorkParameters = {
  toleranceMin: 5,
  dailyToleranceMin: 10,
  bankEnabled: true,
  bankExpiryMonths: 6,
  geofenceRequired: false,
  photoRequired: true,
};
