import { profileLines } from '@insurance/domain/profile-lines';
import { subjectOf, type ItemWork } from '../../api/item-work.ts';
import { Notice, Tag } from '../../ui/marks.tsx';
import type { ChangeItem } from './change-queries.ts';
import { useChangeTexts } from './change-texts.ts';
import styles from './change.module.css';

/** Old beside new, with the lines that differ marked. */
export function ChangeComparison({ item, work }: { item: ChangeItem; work: ItemWork }) {
  const t = useChangeTexts();
  const { part, state, verified, rejectionReason, before, after } = subjectOf(item.profileChange);
  const sameCountry = before.country === after.country ? (after.country ?? undefined) : undefined;
  const [oldLines, newLines] = [
    profileLines(before, sameCountry),
    profileLines(after, sameCountry),
  ];
  const lacksCode = !verified && (part === 'PHONE' || part === 'EMAIL');

  return (
    <section className={styles.change} aria-label={t(part)} tabIndex={0}>
      <dl className={styles.sides}>
        <div>
          <dt>{t('before')}</dt>
          <dd>{oldLines.join('\n') || t('nothing')}</dd>
        </div>
        <div>
          <dt>{t('after')}</dt>
          <dd>
            {newLines.map((line) => (
              <p key={line}>{oldLines.includes(line) ? line : <strong>{line}</strong>}</p>
            ))}
          </dd>
        </div>
      </dl>
      {lacksCode && state === 'PENDING' ? (
        <Notice tone="warning">{t('unverified')}</Notice>
      ) : (
        <p className={styles.proof}>{t(verified ? 'verified' : 'byPassword')}</p>
      )}
      {after.holder && after.holder !== work.customerName && (
        <Notice tone="warning">{t('otherHolder')}</Notice>
      )}
      {state !== 'PENDING' && (
        <p>
          <Tag tone={state === 'CONFIRMED' ? 'success' : 'neutral'}>{t(state)}</Tag>{' '}
          {rejectionReason}
        </p>
      )}
    </section>
  );
}
