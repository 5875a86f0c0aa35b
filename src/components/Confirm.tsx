import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => unknown;
}

interface ConfirmSheetProps extends Question {
  open: boolean;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { open, question, consequence, confirmLabel, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const confirm = useMutation({
    mutationFn: () => Promise.resolve(onConfirm()),
    onSuccess: onClose,
  });

  return (
    <Sheet open={open} title={question} closeLabel={t('common.cancel')} onClose={onClose}>
      <Text>{consequence}</Text>
      <ErrorNotice error={confirm.error} />
      <Button label={confirmLabel} tone="red" busy={confirm.isPending} onPress={confirm.mutate} />
    </Sheet>
  );
}

/** A button for something that cannot be undone, which asks first. */
export function ConfirmButton({
  label,
  icon,
  ...question
}: Question & Pick<ButtonProps, 'label' | 'icon'>) {
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button label={label} icon={icon} look="outline" tone="red" onPress={() => setOpen(true)} />
      <ConfirmSheet open={open} onClose={() => setOpen(false)} {...question} />
    </>
  );
}
