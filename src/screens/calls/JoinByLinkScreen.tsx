import { findRoomSlug } from '@farline/common/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, LINK_INPUT, Screen, Scroller, Stack } from '@/components';
import { useApp, useOnline } from '@/hooks/useApp';
import type { ScreenProps } from '@/navigation/routes';

export function JoinByLinkScreen({ navigation }: ScreenProps<'JoinByLink'>) {
  const { t } = useTranslation();
  const { services, desk } = useApp();
  const online = useOnline();

  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const slug = findRoomSlug(text);

  function open(): void {
    setTried(true);
    if (!slug) return;

    navigation.goBack();
    void desk.openRoom(slug);
  }

  return (
    <Screen title={t('rooms.joinByLink')}>
      <Scroller>
        <Stack>
          <Field
            {...LINK_INPUT}
            label={t('rooms.link')}
            hint={t('rooms.pasteHint')}
            error={tried && !slug ? t('rooms.notALink') : undefined}
            value={text}
            onChangeText={setText}
            onSubmitEditing={open}
          />

          <Button
            label={t('common.paste')}
            icon="paste"
            look="outline"
            onPress={() => services.clipboard.getString().then(setText)}
          />
          <Button label={t('common.continue')} disabled={!online} onPress={open} />
        </Stack>
      </Scroller>
    </Screen>
  );
}
