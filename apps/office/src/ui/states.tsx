import { Box, Button, Skeleton, Stack, VisuallyHidden } from '@mantine/core';
import { CloudOff, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Live } from '../api/use-live.ts';
import { Notice } from './marks.tsx';
import { useTexts } from './texts.ts';
import styles from './ui.module.css';

interface BlankProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  children?: ReactNode;
}

export const Blank = ({ icon: Icon, title, hint, children }: BlankProps) => (
  <div className={styles.blank}>
    <Icon size={28} strokeWidth={1.5} />
    <h2>{title}</h2>
    <p role="status">{hint}</p>
    {children}
  </div>
);

/** Stands in for data that has not come: loading, offline or failed. */
export function Missing({ live: { failure, loading, retry } }: { live: Live<unknown> }) {
  const t = useTexts();
  if (failure) {
    return (
      <Blank
        icon={failure === 'offline' ? CloudOff : TriangleAlert}
        title={t(failure)}
        hint={t(`${failure}Hint`)}
      >
        <Button variant="default" loading={loading} onClick={retry}>
          {t('retry')}
        </Button>
      </Blank>
    );
  }
  return (
    <Stack role="status" p="lg" gap="sm">
      <VisuallyHidden>{t('loading')}</VisuallyHidden>
      {['40%', '85%', '65%'].map((width) => (
        <Skeleton key={width} height={14} width={width} />
      ))}
    </Stack>
  );
}

/** Says that the data on screen could not be refreshed. */
export function Stale({ live: { data, failure } }: { live: Live<unknown> }) {
  const t = useTexts();
  if (!data || !failure) return null;
  return (
    <Box p="xs">
      <Notice tone="warning">{t(`${failure}Stale`)}</Notice>
    </Box>
  );
}

export function ShowMore({
  pages,
}: {
  pages: Live<{ hasMore: boolean }> & { showMore: () => void };
}) {
  const t = useTexts();
  if (!pages.data?.hasMore) return null;
  return (
    <Button variant="subtle" fullWidth aria-busy={pages.loading} onClick={pages.showMore}>
      {t('more')}
    </Button>
  );
}
