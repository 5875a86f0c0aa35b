import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp } from '@/hooks/useApp';

import { IconDisc } from './Avatar';
import { Button } from './Button';
import { Scroller } from './Layout';
import { Centered, Hero } from './States';

interface CallEndedProps {
  outcome: string;
  hint?: string;
  children?: ReactNode;
}

export function CallEnded({ outcome, hint, children }: CallEndedProps) {
  const { t } = useTranslation();
  const { desk } = useApp();

  useAnnouncement(outcome);

  return (
    <Scroller>
      <Centered>
        <Hero
          emblem={<IconDisc icon="hangUp" tone="text" size={120} />}
          title={outcome}
          hint={hint}
        />
        {children}
        <Button label={t('room.close')} look="outline" onPress={desk.close} />
      </Centered>
    </Scroller>
  );
}
