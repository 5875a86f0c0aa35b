import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { unavailablePush } from '@/services/push/unavailablePush';

import { SIGNATURE_HEADER, signatureOf } from '../../dev/phone-network/eventSignature';
import {
  unavailableCarrier,
  unavailablePushSender,
  unavailableReceiptVerifier,
} from '../../functions/src/seams/unavailable';

describe('without a carrier', () => {
  test('the functions can tell that there is none', () => {
    expect(unavailableCarrier.available).toBe(false);
  });

  test.each([
    'placeCall',
    'answerCall',
    'reconnect',
    'setLimit',
    'sendDigits',
    'rejectAsBusy',
    'sendToVoicemail',
    'searchNumbers',
    'takeNumber',
  ])('%s is refused', async (command) => {
    await expect(unavailableCarrier[command]()).rejects.toHaveProperty(
      'code',
      'carrier-unavailable'
    );
  });

  test.each(['hangUp', 'openRecording'])('%s finds nothing', async (command) => {
    expect(await unavailableCarrier[command]()).toBeNull();
  });

  test.each(['releaseNumber', 'deleteRecording'])(
    '%s does not hold up a purge',
    async (command) => {
      await expect(unavailableCarrier[command]()).resolves.toBeUndefined();
    }
  );

  test('an event signed by the stand-in is refused', () => {
    const body = Buffer.from(JSON.stringify({ type: 'ringing', callId: 'call', at: 0 }));

    const event = unavailableCarrier.verifyEvent(body, { [SIGNATURE_HEADER]: signatureOf(body) });

    expect(event).toBeNull();
  });
});

describe('without a store', () => {
  const refusal = { code: 'billing-unavailable' };

  test.each(['listProducts', 'purchase', 'restore', 'manageUrl'])(
    '%s is refused',
    async (method) => {
      await expect(unavailableBilling[method]()).rejects.toMatchObject(refusal);
    }
  );

  test('a receipt is neither accepted nor called invalid', async () => {
    await expect(unavailableReceiptVerifier.verify('receipt')).rejects.toMatchObject(refusal);
  });
});

describe('without a push service', () => {
  test('registering is refused', async () => {
    await expect(unavailablePush.register()).rejects.toHaveProperty('code', 'push-unavailable');
  });

  test.each(['onIncoming', 'onTokenRefresh'])('%s can be used and cancelled', (method) => {
    const cancel = unavailablePush[method](jest.fn());

    expect(cancel).not.toThrow();
  });

  test('a ring goes on, and keeps its device token', async () => {
    expect(await unavailablePushSender.send()).toBe('not-sent');
  });
});
