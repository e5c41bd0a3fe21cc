import { Link, Redirect, Route, Switch, useLocation } from 'wouter';
import type { Live } from '../api/use-live.ts';
import { DemoMark, type Insurer } from '../features/insurer/index.ts';
import { SignOut, type Viewer } from '../features/staff/index.ts';
import { discardDrafts, hasDrafts, ShortcutHelp, WorkPage } from '../features/work-queue/index.ts';
import { Initials, Leaf } from '../ui/marks.tsx';
import { Preferences } from '../ui/Preferences.tsx';
import { Missing } from '../ui/states.tsx';
import styles from './frame.module.css';
import { useTexts } from './texts.ts';

export function Starting({ live }: { live: Live<unknown> }) {
  const t = useTexts();
  return (
    <main className={styles.frame}>
      <title>{t('product')}</title>
      <Missing live={live} />
    </main>
  );
}

export function Frame({
  insurer,
  viewer,
  onSignedOut,
}: {
  insurer: Insurer;
  viewer: Viewer;
  onSignedOut: () => void;
}) {
  const [, navigate] = useLocation();

  function leave() {
    discardDrafts(viewer.id);
    navigate('/');
    onSignedOut();
  }

  return (
    <div className={styles.frame}>
      <header className={styles.bar}>
        <Link href="/" className={styles.brand}>
          <Leaf />
          <strong>{insurer.name}</strong>
        </Link>
        <DemoMark insurer={insurer} />
        <div className={styles.tools}>
          <div className={styles.viewer}>
            <Initials name={viewer.name} size={13} ours />
            <p>
              <strong>{viewer.name}</strong>
              {viewer.agencyName}
            </p>
          </div>
          <ShortcutHelp />
          <Preferences />
          <SignOut hasDrafts={() => hasDrafts(viewer.id)} onSignedOut={leave} />
        </div>
      </header>
      <Switch>
        <Route path={/^\/(items\/[^/]+)?$/}>
          <WorkPage clerkId={viewer.id} />
        </Route>
        <Redirect to="/" replace />
      </Switch>
    </div>
  );
}
