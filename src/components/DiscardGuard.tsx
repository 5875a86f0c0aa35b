import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './Confirm';

/** Asks before a form with unsaved typing is left, and leaves it once it is saved. */
export function DiscardGuard({ dirty, saved }: { dirty: boolean; saved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty && !saved, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <ConfirmSheet
      open={leaving !== null}
      question={t('common.discardQuestion')}
      consequence={t('common.discardConsequence')}
      confirmLabel={t('common.discard')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
