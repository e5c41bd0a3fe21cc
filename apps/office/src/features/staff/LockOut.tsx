import { Notice } from '../../ui/marks.tsx';
import { useNow } from '../../ui/use-now.ts';
import { useTexts } from './texts.ts';

export const inSeconds = (seconds: number) => Date.now() + seconds * 1000;

export function LockOut({ until }: { until: number }) {
  const t = useTexts();
  const seconds = Math.ceil((until - useNow(1000)) / 1000);
  if (seconds <= 0) return null;
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  // The clock is outside the alert, or a screen reader would announce every second.
  return (
    <Notice tone="danger" action={<strong role="timer">{t('timeLeft', { time })}</strong>}>
      {t('locked')}
    </Notice>
  );
}
