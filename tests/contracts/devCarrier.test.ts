import { createDevCarrier } from '../../dev/phone-network/devCarrier';
import { NO_MEDIA, OUTSIDE_NUMBER, TEST_NUMBERS } from '../../dev/phone-network/testNumbers';
import { describeCarrierContract } from './carrierContract';
import { startStandInRig } from './standInRig';

describeCarrierContract(async () => {
  const { origin, controls, webhooks } = await startStandInRig();
  const { echo, noAnswer, busy, failed } = TEST_NUMBERS;

  return {
    carrier: createDevCarrier(origin),
    driver: {
      numbers: { answers: echo, neverAnswers: noAnswer, busy, failed, caller: OUTSIDE_NUMBER },
      areaCode: '415',
      createOffer: async () => NO_MEDIA,
      webhooks: () => webhooks,
      farEndOf: async (id) => (await controls.listCalls()).find(({ callId }) => callId === id),
      sendText: controls.sendText,
      passTime: controls.advanceClock,

      async dial(call) {
        const callId = await controls.dial(call);

        return {
          hearsBusy: async () => (await controls.callerHears(callId)) === 'busy',
          hangUp: () => controls.hangUp(callId),
        };
      },
    },
  };
});
