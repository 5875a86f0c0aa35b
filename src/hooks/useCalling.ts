import type { CallRecord } from '@farline/common/api/documents';
import { errorCodeOf, Refusal } from '@farline/common/api/errors';
import { isPhoneCall } from '@farline/common/calls/callStatus';
import { useNavigation } from '@react-navigation/native';

import { useAccount, useApp } from './useApp';

/** Starts a call from a list or a detail screen. */
export function useCalling() {
  const { desk, connectivity, toast, t } = useApp();
  const account = useAccount();
  const navigation = useNavigation();

  const report = (error: unknown) => toast(t(`errors.${errorCodeOf(error)}`), 'error');

  function whenOnline(start: () => Promise<void>): void {
    if (connectivity.getState().online) start().catch(report);
    else report(new Refusal('offline'));
  }

  /** Opens the filled dialer, so that the price is always seen first. */
  function dial(number: string): void {
    account.phoneTab.setState({ segment: 'keypad', typed: number });
    navigation.navigate('Tabs', { screen: 'Phone' }, { pop: true });
  }

  const join = (slug: string) => whenOnline(() => desk.joinRoom(slug));

  function callBack(call: CallRecord): void {
    if (isPhoneCall(call)) dial(call.peer);
    else if (call.type === 'room') join(call.peer);
    else whenOnline(() => desk.ringUser(account, call.peer, call.kind));
  }

  return { dial, join, callBack };
}
