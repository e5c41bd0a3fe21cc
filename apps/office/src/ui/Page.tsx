import type { ReactNode } from 'react';
import styles from './page.module.css';

interface PageProps {
  title: string;
  intro?: string;
  /** Stands beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** A page of one column, for all but the queue. */
export const Page = ({ title, intro, action, children }: PageProps) => (
  <main className={styles.page}>
    <title>{title}</title>
    <div className={styles.column}>
      <div className={styles.heading}>
        <div>
          <h1>{title}</h1>
          {intro && <p>{intro}</p>}
        </div>
        {action}
      </div>
      {children}
    </div>
  </main>
);

export const Card = ({ title, children }: { title?: string; children: ReactNode }) => (
  <section className={styles.card}>
    {title && <h2>{title}</h2>}
    {children}
  </section>
);

interface TableProps<Row> {
  label: string;
  rows: Row[];
  columns: [heading: string, cell: (row: Row) => ReactNode][];
  /** A button at the row's end. */
  action?: (row: Row) => ReactNode;
}

/** In a narrow window each row becomes a block, with the headings beside the values. */
export function Table<Row extends { id: string }>({
  label,
  rows,
  columns,
  action,
}: TableProps<Row>) {
  return (
    <table className={styles.table} aria-label={label}>
      <thead>
        <tr>
          {columns.map(([heading]) => (
            <th key={heading}>{heading}</th>
          ))}
          {action && <td />}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={row.id}>
            {columns.map(([heading, cell]) => (
              <td key={heading} data-heading={heading}>
                {cell(row)}
              </td>
            ))}
            {action && <td className={styles.action}>{action(row)}</td>}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** A second, quieter line in a cell. */
export const Aside = ({ children }: { children: ReactNode }) => (
  <span className={styles.aside}>{children}</span>
);
