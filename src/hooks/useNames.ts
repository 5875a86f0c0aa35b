import type { CallRecord } from '@farline/common/api/documents';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { nameOfNumber, nameOfPeer } from '@/stores/calls/peerName';

import { useAccount } from './useApp';

/** Names callers, with a contact's name in place of their number. */
export function useNames() {
  const { t } = useTranslation();
  const { contacts } = useStore(useAccount().addressBook.byPhone);

  return {
    ofNumber: (number: string) => nameOfNumber(number, contacts, t),
    ofPeer: (call: CallRecord) => nameOfPeer(call, contacts, t),
    isSaved: (number: string) => contacts.has(number),
  };
}
