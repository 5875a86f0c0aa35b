import type { BlockEntry } from '@farline/common/api/documents';
import { errorCodeOf, Refusal } from '@farline/common/api/errors';
import { formatPhoneNumber, parseDialInput } from '@farline/common/dialing';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  column,
  EmptyState,
  ErrorNotice,
  Field,
  IconButton,
  Notice,
  Row,
  Screen,
  Stack,
} from '@/components';
import { useAccount } from '@/hooks/useApp';
import { useNames } from '@/hooks/useNames';

function BlockForm() {
  const { t } = useTranslation();
  const { addressBook, dialer } = useAccount();
  const [typed, setTyped] = useState('');

  const block = useMutation({
    async mutationFn() {
      const input = parseDialInput(typed, dialer.getState().region);
      if (input.kind !== 'number') throw new Refusal('invalid-number');

      await addressBook.block({ phoneE164: input.e164 });
      setTyped('');
    },
  });

  return (
    <Stack>
      <Field
        label={t('blocklist.number')}
        hint={t('contacts.phoneHint')}
        error={block.error ? t(`errors.${errorCodeOf(block.error)}`) : undefined}
        inputMode="tel"
        value={typed}
        onChangeText={setTyped}
      />

      <Button label={t('blocklist.block')} icon="block" onPress={block.mutate} />
    </Stack>
  );
}

function BlockRow({ entry, pending }: { entry: BlockEntry; pending: boolean }) {
  const { t } = useTranslation();
  const names = useNames();
  const remove = useMutation({ mutationFn: useAccount().addressBook.removeBlock });

  const address = entry.phoneE164 ?? entry.blockedName ?? '';
  const name = names.ofNumber(address);

  return (
    <>
      <Row
        title={name}
        details={[
          names.isSaved(address) && formatPhoneNumber(address),
          pending && t('blocklist.pending'),
        ]}
        actions={
          <IconButton
            icon="trash"
            label={t('blocklist.unblockName', { name })}
            look="plain"
            onPress={() => remove.mutate(entry)}
          />
        }
      />
      <ErrorNotice error={remove.error} />
    </>
  );
}

export function BlocklistScreen() {
  const { t } = useTranslation();
  const { items, pendingIds } = useStore(useAccount().sync.blocklist);

  const entries = useMemo(
    () => [...items.values()].sort((a, b) => b.createdAt - a.createdAt),
    [items]
  );
  const hasPendingRemoval = [...pendingIds].some((id) => !items.has(id));

  return (
    <Screen title={t('blocklist.title')}>
      <FlatList
        data={entries}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
        ListHeaderComponent={<BlockForm />}
        ListEmptyComponent={
          <EmptyState icon="block" title={t('blocklist.empty')} hint={t('blocklist.emptyHint')} />
        }
        renderItem={({ item }) => <BlockRow entry={item} pending={pendingIds.has(item.id)} />}
      />

      {hasPendingRemoval && <Notice band icon="clock" text={t('blocklist.pendingRemoval')} />}
    </Screen>
  );
}
