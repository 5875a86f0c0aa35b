import { formatDuration } from '@farline/common/duration';
import { useEffect, useState } from 'react';

import { Text } from './Text';

interface CallTimerProps {
  since: number;
  /** What the call has cost after so many seconds, to show beside the time. */
  costAt?: (seconds: number) => string;
}

/** Keeps the ticking to itself, so that the rest of the call's screen is not redrawn. */
export function CallTimer({ since, costAt }: CallTimerProps) {
  const [now, setNow] = useState(Date.now);
  const seconds = (now - since) / 1000;

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now), 1000);

    return () => clearInterval(timer);
  }, []);

  return (
    <Text role="timer" variant={costAt ? 'title' : 'strong'} centered>
      {[formatDuration(seconds), costAt?.(seconds)].filter(Boolean).join(' · ')}
    </Text>
  );
}
