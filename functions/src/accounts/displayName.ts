import { cleanName } from '@farline/common/names';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';

export async function displayNameOf({ db }: Deps, userId: string): Promise<string> {
  const settings = (await userData(db, userId).settings.get()).data();

  return cleanName(settings?.displayName ?? '');
}
