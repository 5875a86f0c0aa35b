import type { Quote } from '@farline/common/api/phoneCalls';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount, useApp, useOnline } from '@/hooks/useApp';

const QUOTES_KEPT = 50;

/** The price of calling a number: fresh from the server if possible, or else as last seen. */
export function useQuote(e164: string | null) {
  const { services, desk } = useApp();
  const { dialer } = useAccount();
  const online = useOnline();
  const isFocused = useIsFocused();
  const inCall = useStore(desk.store, ({ active }) => active !== null);
  const lastSeen = useStore(dialer, ({ quotes }) => quotes.find((quote) => quote.e164 === e164));

  async function askServer(): Promise<Quote> {
    const { region, quotes } = dialer.getState();
    const quote = await services.backend.call('quoteRate', { number: e164 ?? '', region });
    const others = quotes.filter((old) => old.e164 !== quote.e164);

    dialer.setState({
      quotes: [{ ...quote, quotedAt: Date.now() }, ...others].slice(0, QUOTES_KEPT),
    });

    return quote;
  }

  // Coming back to the dialer, from a call or another screen, asks again.
  const enabled = e164 !== null && online && isFocused && !inCall;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['quote', e164],
    queryFn: askServer,
    enabled,
  });

  return {
    fresh: enabled && !isFetching && !error ? data : undefined,
    lastSeen,
    loading: isFetching,
    error: online ? error : null,
    retry: refetch,
  };
}

export type Pricing = ReturnType<typeof useQuote>;
