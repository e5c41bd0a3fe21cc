import { Fragment, type ReactNode } from 'react';
import styles from './ui.module.css';

/** Labels beside their values. A fact without a value is left out. */
export const Facts = ({ facts }: { facts: [label: string, value: ReactNode][] }) => (
  <dl className={styles.facts}>
    {facts.map(([label, value], index) =>
      value ? (
        <Fragment key={index}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </Fragment>
      ) : null,
    )}
  </dl>
);
