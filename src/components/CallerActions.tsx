import { e164 } from '@farline/common/api/fields';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useApp';
import { useCalling } from '@/hooks/useCalling';
import { useNames } from '@/hooks/useNames';
import { blocks, type Blockable } from '@/stores/account/addressBook';

import { Button } from './Button';
import { Inline } from './Layout';
import { ErrorNotice } from './Notice';

export function BlockButton({ who }: { who: Blockable }) {
  const { t } = useTranslation();
  const { sync, addressBook } = useAccount();

  const isBlocked = useStore(sync.blocklist, ({ items }) =>
    [...items.values()].some((entry) => blocks(entry, who))
  );
  const change = useMutation({ mutationFn: isBlocked ? addressBook.unblock : addressBook.block });

  return (
    <>
      <Button
        label={t(isBlocked ? 'blocklist.unblock' : 'blocklist.block')}
        icon="block"
        look="outline"
        tone={isBlocked ? 'accent' : 'red'}
        onPress={() => change.mutate(who)}
      />
      <ErrorNotice error={change.error} />
    </>
  );
}

/** What can be done about a number that called or texted. A withheld number or short code has none. */
export function CallerActions({
  number,
  blockable = true,
}: {
  number: string;
  blockable?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dial } = useCalling();
  const { isSaved } = useNames();

  if (!e164.safeParse(number).success) return null;

  return (
    <>
      <Inline>
        <Button
          grow
          label={t('recents.callBack')}
          icon="phone"
          tone="green"
          onPress={() => dial(number)}
        />

        {!isSaved(number) && (
          <Button
            grow
            label={t('contacts.saveCaller')}
            icon="addPerson"
            look="outline"
            onPress={() => navigation.navigate('ContactForm', { phone: number })}
          />
        )}
      </Inline>

      {blockable && <BlockButton who={{ phoneE164: number }} />}
    </>
  );
}
