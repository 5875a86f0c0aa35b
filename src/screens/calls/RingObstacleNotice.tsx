import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Button, Notice } from '@/components';
import { useServices } from '@/hooks/useApp';

/** Says why calls cannot ring, and asks for the permission once the user has read why. */
export function RingObstacleNotice() {
  const { t } = useTranslation();
  const { permissions } = useServices();

  const { data: obstacle, refetch } = useQuery({
    queryKey: ['ringObstacle'],
    queryFn: permissions.findRingObstacle,
  });
  const clear = useMutation({
    mutationFn: permissions.clearRingObstacle,
    onSettled: () => refetch(),
  });

  useEffect(() => {
    // The user may come back from the system's settings with the permission granted.
    const subscription = AppState.addEventListener('change', () => void refetch());

    return () => subscription.remove();
  }, [refetch]);

  if (!obstacle) return null;

  return (
    <Notice tone="warning" icon="bell" text={t(`ring.obstacle.${obstacle}`)}>
      <Button label={t('ring.allow')} onPress={() => clear.mutate(obstacle)} />
    </Notice>
  );
}
