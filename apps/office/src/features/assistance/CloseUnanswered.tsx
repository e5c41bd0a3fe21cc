import { Button, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Check } from 'lucide-react';
import { subjectOf, type ItemWork } from '../../api/item-work.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import type { CaseItem } from './queries.ts';
import { useTexts } from './texts.ts';

interface CloseUnansweredProps {
  item: CaseItem;
  work: ItemWork;
  onConfirm: () => void;
}

/** Someone may still be waiting at the roadside, so Enter and Escape both keep the case open. */
export function CloseUnanswered({ item, work, onConfirm }: CloseUnansweredProps) {
  const t = useTexts();
  const [opened, { open, close }] = useDisclosure();
  const { caseNumber } = subjectOf(item.assistanceCase);

  return (
    <>
      <Button
        variant="default"
        loading={work.pending === 'CLOSE'}
        onClick={open}
        leftSection={<Check size={16} />}
      >
        {t('close')}
      </Button>
      <Dialog title={t('closeTitle')} opened={opened} onClose={close}>
        <Stack>
          <p>{t('closeWarning', { caseNumber, name: work.customerName })}</p>
          <Group justify="end" gap="xs">
            <Button
              variant="default"
              onClick={() => {
                close();
                onConfirm();
              }}
            >
              {t('closeAnyway')}
            </Button>
            <Button data-autofocus onClick={close}>
              {t('keepOpen')}
            </Button>
          </Group>
        </Stack>
      </Dialog>
    </>
  );
}
