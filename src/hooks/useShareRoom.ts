import { roomLink } from '@farline/common/links';

import { useApp } from './useApp';

export function useShareRoom(): (slug: string) => Promise<void> {
  const { services, toast, t } = useApp();

  return (slug) =>
    services.sharing
      .shareLink(t('rooms.invitation'), roomLink(services.config.webOrigin, slug))
      .catch(() => toast(t('errors.unknown'), 'error'));
}
