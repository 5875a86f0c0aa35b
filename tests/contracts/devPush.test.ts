import { createDevPush } from '../../dev/push/devPush';
import { createDevPushSender } from '../../dev/push/devPushSender';
import { describePushContract } from './pushContract';
import { startStandInRig } from './standInRig';

describePushContract(async () => {
  const { origin, controls } = await startStandInRig();

  return {
    push: createDevPush(origin, 'phone'),
    sender: createDevPushSender(origin),
    driver: {
      platform: 'android',
      otherInstall: createDevPush(origin, 'tablet'),
      refreshTokens: () => controls.refreshPushTokens('phone'),
    },
  };
});
