import type { CallRecord, Contact } from '@farline/common/api/documents';
import { isPhoneCall } from '@farline/common/calls/callStatus';
import { formatPhoneNumber } from '@farline/common/dialing';
import type { TFunction } from 'i18next';

type ContactsByPhone = Map<string | null, Contact>;

export function nameOfNumber(number: string, contacts: ContactsByPhone, t: TFunction): string {
  if (number === '') return t('call.noCallerId');

  return contacts.get(number)?.name ?? formatPhoneNumber(number);
}

export function nameOfPeer(call: CallRecord, contacts: ContactsByPhone, t: TFunction): string {
  if (isPhoneCall(call)) return nameOfNumber(call.peer, contacts, t);
  if (call.type === 'app' || call.direction === 'in')
    return call.peerName ?? t('recents.deletedUser');

  return call.peerName ? t('rooms.roomOf', { name: call.peerName }) : t(`rooms.kind.${call.kind}`);
}
