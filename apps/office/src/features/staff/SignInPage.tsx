import { Leaf, Notice } from '../../ui/marks.tsx';
import { Preferences } from '../../ui/Preferences.tsx';
import { DemoMark, type Insurer } from '../insurer/index.ts';
import { SignInForm } from './SignInForm.tsx';
import styles from './staff.module.css';
import { useTexts } from './texts.ts';

interface SignInPageProps {
  insurer: Insurer;
  /** The clerk was at work when the sign-in ended. */
  interrupted: boolean;
  onSignedIn: () => void;
}

export function SignInPage({ insurer, interrupted, onSignedIn }: SignInPageProps) {
  const t = useTexts();
  return (
    <div className={styles.page}>
      <title>{`${t('signIn')} · ${insurer.name}`}</title>
      <header className={styles.brand}>
        <Leaf />
        <p>
          <strong>{insurer.name}</strong>
          {t('product')}
        </p>
      </header>
      <main className={styles.main}>
        <div className={styles.corner}>
          <DemoMark insurer={insurer} />
          <Preferences />
        </div>
        <div className={styles.form}>
          <div>
            <h1>{t('signIn')}</h1>
            <p className={styles.intro}>{t('intro')}</p>
          </div>
          {interrupted && <Notice tone="info">{t('ended')}</Notice>}
          <SignInForm onSignedIn={onSignedIn} />
        </div>
      </main>
    </div>
  );
}
