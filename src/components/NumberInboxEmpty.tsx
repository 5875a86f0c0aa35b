import type { IconName } from '@farline/common/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useApp';

import { Button } from './Button';
import { EmptyState } from './States';

/** The empty state of a list that only a rented number can fill. */
export function NumberInboxEmpty(state: { icon: IconName; title: string; hint: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNumber = useStore(useAccount().overview, ({ rental }) => Boolean(rental?.number));

  return (
    <EmptyState {...state}>
      {!hasNumber && (
        <Button label={t('number.get')} onPress={() => navigation.navigate('Number')} />
      )}
    </EmptyState>
  );
}
