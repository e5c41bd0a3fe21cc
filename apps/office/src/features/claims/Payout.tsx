import { formatIban } from '@insurance/domain/iban-format';
import { Facts } from '../../ui/Facts.tsx';
import { Notice } from '../../ui/marks.tsx';
import styles from './claims.module.css';
import type { Claim } from './queries.ts';
import { useTexts } from './texts.ts';

/** The account that the customer named, beside the one on file where the two differ. */
export function Payout({ claim: { iban, ibanOnFile } }: { claim: Claim }) {
  const t = useTexts();
  if (!iban) return <Facts facts={[[t('payout'), t('noIban')]]} />;
  const named = formatIban(iban);
  if (iban === ibanOnFile) return <Facts facts={[[t('payout'), `${named}\n${t('sameIban')}`]]} />;
  return (
    <div className={styles.stack}>
      <Facts
        facts={[
          [t('payout'), named],
          [t('onFile'), ibanOnFile && formatIban(ibanOnFile)],
        ]}
      />
      <Notice tone="warning">{t(ibanOnFile ? 'ibanDiffers' : 'noneOnFile')}</Notice>
    </div>
  );
}
