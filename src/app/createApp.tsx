import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from '@/hooks/useApp';
import { createI18n } from '@/i18n/createI18n';
import type { Services } from '@/services/services';
import { createCallDesk } from '@/stores/calls/callDesk';
import { listenForCalls } from '@/stores/calls/listenForCalls';
import { createRinger } from '@/stores/calls/ringer';
import { createSession } from '@/stores/session';
import { createShell } from '@/stores/shell';

import { Layers } from './Layers';

// Prices must be fresh and failures shown, so nothing is kept, retried or held back unasked.
const ASK_ONCE = { retry: false, gcTime: 0, networkMode: 'always' } as const;

/** Starts the app. It can ring and answer from here on, whether or not `Root` is ever drawn. */
export function createApp(services: Services) {
  const i18n = createI18n(services.locale.language);
  const requests = new QueryClient({ defaultOptions: { queries: ASK_ONCE, mutations: ASK_ONCE } });

  const shell = createShell(services, i18n.t);
  const session = createSession(shell);
  const desk = createCallDesk(shell, () => session.store.getState().account);
  const ringer = createRinger(shell, desk);
  const app = { ...shell, session, desk, ringer };

  const subscriptions = [
    listenForCalls(shell, session, desk, ringer),

    services.network.watchOnline((online) => {
      if (online !== shell.connectivity.getState().online) shell.connectivity.setState({ online });
    }),

    // A listener on the old network would miss the next ring. A room sees to this itself.
    services.network.onRouteChange(() => {
      if (desk.store.getState().active?.type !== 'room')
        void services.backend.mailboxes.reconnect();
    }),
  ];

  function Root() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={requests}>
              <AppContext value={app}>
                <Layers />
              </AppContext>
            </QueryClientProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  function stop(): void {
    subscriptions.forEach((cancel) => cancel());
    desk.close();
    session.stop();
  }

  return { Root, stop };
}
