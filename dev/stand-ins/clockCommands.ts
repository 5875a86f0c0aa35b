import { nothing } from '@farline/common/api/fields';
import { z } from 'zod/v4';

import type { MovableClock } from '../clock/movableClock';
import type { EventOutbox } from '../phone-network/eventOutbox';
import { command } from './commandRoutes';

export function clockCommands(clock: MovableClock, outbox: EventOutbox) {
  return {
    clock: command(z.object({ advanceMs: z.number().nonnegative() }), async ({ advanceMs }) => {
      await clock.advance(advanceMs);
      await outbox.delivered();
    }),

    eventsDelivered: command(nothing, outbox.delivered),
  };
}

export type ClockCommands = ReturnType<typeof clockCommands>;
