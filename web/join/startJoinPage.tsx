import { Refusal } from '@farline/common/api/errors';
import type { Mailboxes } from '@farline/common/backend/mailboxes';
import { createRoomCall } from '@farline/common/calls/room/roomCall';
import type { FirebaseOptions } from 'firebase/app';
import { hydrate, render } from 'preact';

import { browserMedia, canMakeCalls } from '../shared/browserMedia';
import { browserNetwork } from '../shared/browserNetwork';
import { readPageData } from '../shared/pageData';
import { callAsGuest, readReply } from './guestCalls';
import { JoinPage } from './JoinPage';
import { recall, remember } from './tabMemory';
import { Unsupported } from './Unsupported';
import { whenLoaded } from './whenLoaded';
import type { JoinWords } from './words';

interface MailboxModule {
  openMailboxes(options: FirebaseOptions): Mailboxes;
}

export function startJoinPage(mailboxModule: Promise<MailboxModule>): void {
  const { words, firebase } = readPageData<JoinWords>();

  if (!canMakeCalls()) {
    document.body.replaceChildren();

    return render(<Unsupported words={words} />, document.body);
  }

  const { slug, description, joinPressed } = window.early;
  const call = createRoomCall(
    {
      call: callAsGuest,
      mailboxes: whenLoaded(mailboxModule.then(({ openMailboxes }) => openMailboxes(firebase))),
      platform: browserMedia,
      network: browserNetwork,
      tokenMemory: {
        recall: () => recall().token ?? null,
        remember: (token) => remember({ token }),
      },
    },
    slug ?? ''
  );

  const asked = description
    ? readReply<'describeRoom'>(description)
    : Promise.reject(new Refusal('room-not-found'));

  void call.open(asked);

  mailboxModule.catch(call.giveUp);

  // Going back to the page would otherwise restore a visit that has ended.
  window.addEventListener('pagehide', () => call.leave({ holdSeat: true }));
  window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

  hydrate(<JoinPage call={call} words={words} />, document.body);
  if (joinPressed) document.querySelector('form')?.requestSubmit();
}
