import type { CarrierUnderTest } from './carrierDriver';
import { describeOutgoingCalls } from './outgoingCallsContract';
import { describeRentedNumbers } from './rentedNumbersContract';

/** What Farline relies on from a `Carrier`. `setUp` runs before each test. */
export function describeCarrierContract(setUp: () => Promise<CarrierUnderTest>) {
  describeOutgoingCalls(setUp);
  describeRentedNumbers(setUp);
}
