import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useApp';

import { Button } from './Button';
import { ErrorNotice } from './Notice';

export function ManageSubscription() {
  const { t } = useTranslation();
  const { billing, links } = useServices();
  const open = useMutation({ mutationFn: () => billing.manageUrl().then(links.open) });

  return (
    <>
      <Button
        label={t('number.manage')}
        icon="external"
        look="outline"
        busy={open.isPending}
        onPress={open.mutate}
      />
      <ErrorNotice error={open.error} />
    </>
  );
}
