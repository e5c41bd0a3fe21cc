import { Button, Group, Stack } from '@mantine/core';
import { Check, Download, MailCheck } from 'lucide-react';
import { useState } from 'react';
import { pick, read, write } from '../../api/client.ts';
import { useLive } from '../../api/use-live.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { useFormats } from '../../ui/i18n.ts';
import { Notice, Tag } from '../../ui/marks.tsx';
import { Aside, Card, Page, Table } from '../../ui/Page.tsx';
import { Blank, Missing, Stale } from '../../ui/states.tsx';
import { useSubmit } from '../../ui/use-form.ts';
import { confirmMutation, downloadMutation, printQueueQuery } from './queries.ts';
import { useTexts } from './texts.ts';

const loadQueue = () => read(printQueueQuery, {});

function save(name: string, pdfBase64: string) {
  const bytes = Uint8Array.from(atob(pdfBase64), (character) => character.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function PrintQueuePage() {
  const t = useTexts();
  const format = useFormats();
  const live = useLive(loadQueue, { poll: true });
  const { submit, pending, messageAt } = useSubmit();
  /** The letters as they were when the question came up, so that a later download is not swept along. */
  const [confirming, setConfirming] = useState<string[]>();
  const letters = live.data?.lettersToPrint ?? [];
  const downloaded = letters.filter(({ downloadedAt }) => downloadedAt).map(({ id }) => id);
  const fresh = letters.filter(({ downloadedAt }) => !downloadedAt).map(({ id }) => id);
  const beyond = (live.data?.lettersWaiting ?? 0) - letters.length;
  const trouble = messageAt('') ?? (messageAt('ids') && t('gone'));

  async function download(ids: string[]) {
    const outcome = await submit(async () =>
      pick(await write(downloadMutation, { ids }), (data) => data.downloadLetters),
    );
    if (outcome?.file) save(`${t('fileName')}.pdf`, outcome.file.pdfBase64);
  }
  async function confirm(ids: string[]) {
    await submit(async () =>
      pick(await write(confirmMutation, { ids }), (data) => data.confirmPrinted),
    );
    setConfirming(undefined);
  }

  const actions = (
    <Group gap="xs">
      {downloaded.length > 0 && (
        <Button
          variant={fresh.length > 0 ? 'default' : 'filled'}
          leftSection={<Check size={16} />}
          onClick={() => setConfirming(downloaded)}
        >
          {t('confirm', { number: downloaded.length })}
        </Button>
      )}
      {fresh.length > 0 && (
        <Button
          leftSection={<Download size={16} />}
          loading={pending}
          onClick={() => void download(fresh)}
        >
          {t('download', { number: fresh.length })}
        </Button>
      )}
    </Group>
  );

  return (
    <Page title={t('queue')} intro={t('intro')} action={actions}>
      <Stale live={live} />
      {trouble && <Notice tone="danger">{trouble}</Notice>}
      <Card>
        {!live.data && <Missing live={live} />}
        {live.data && letters.length === 0 && (
          <Blank icon={MailCheck} title={t('empty')} hint={t('emptyHint')} />
        )}
        {letters.length > 0 && (
          <Table
            label={t('queue')}
            rows={letters}
            columns={[
              [t('letter'), ({ purpose }) => <strong>{t(purpose)}</strong>],
              [t('customer'), ({ customerNumber }) => customerNumber],
              [t('since'), ({ createdAt: at }) => `${format.dayOf(at)}, ${format.timeOf(at)}`],
              [
                t('status'),
                ({ downloadedAt }) => (
                  <Tag tone={downloadedAt ? 'info' : 'warning'}>
                    {t(downloadedAt ? 'downloaded' : 'waiting')}
                  </Tag>
                ),
              ],
            ]}
            action={({ id, downloadedAt }) =>
              downloadedAt && (
                <Button variant="default" onClick={() => void download([id])}>
                  {t('again')}
                </Button>
              )
            }
          />
        )}
        {beyond > 0 && <Aside>{t('beyond', { number: beyond })}</Aside>}
      </Card>
      <Dialog
        title={t('question')}
        opened={Boolean(confirming)}
        onClose={() => setConfirming(undefined)}
      >
        <Stack>
          <p>{t('questionHint')}</p>
          <Group justify="end" gap="xs">
            <Button variant="default" onClick={() => setConfirming(undefined)}>
              {t('notYet')}
            </Button>
            <Button loading={pending} onClick={() => void confirm(confirming ?? [])}>
              {t('printed')}
            </Button>
          </Group>
        </Stack>
      </Dialog>
    </Page>
  );
}
