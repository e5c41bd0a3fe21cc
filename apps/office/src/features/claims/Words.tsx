import type { ClaimStep } from '@insurance/domain/claim-rules';
import { useFormats } from '../../ui/i18n.ts';
import styles from './claims.module.css';
import { useTexts } from './texts.ts';

interface WordsProps {
  step: ClaimStep;
  text?: string | null;
  items?: string[];
  amountCents?: number | null;
}

/** What a step says. The timeline and the preview before sending show it alike. */
export function Words({ step, text, items = [], amountCents }: WordsProps) {
  const t = useTexts();
  const format = useFormats();
  return (
    <div className={styles.words}>
      <strong>{t(`did${step}`)}</strong>
      {amountCents && <p className={styles.amount}>{format.money(amountCents)}</p>}
      {items.length > 0 && (
        <ul>
          {items.map((item, index) => (
            <li key={index}>{item}</li>
          ))}
        </ul>
      )}
      {text && <p dir="auto">{text}</p>}
    </div>
  );
}
