import { useMutation } from '@tanstack/react-query';

import { Button, ErrorNotice } from '@/components';
import { useApp } from '@/hooks/useApp';
import { restorePurchases } from '@/stores/account/purchases';

export function RestoreButton({ onRestored }: { onRestored?: () => unknown }) {
  const { services, toast, t } = useApp();

  const restore = useMutation({
    mutationFn: () => restorePurchases(services),

    onSuccess() {
      toast(t('number.restored'));
      onRestored?.();
    },
  });

  return (
    <>
      <Button
        label={t('number.restore')}
        look="plain"
        busy={restore.isPending}
        onPress={restore.mutate}
      />
      <ErrorNotice error={restore.error} />
    </>
  );
}
