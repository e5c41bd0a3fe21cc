import { SearchX } from 'lucide-react';
import { useCallback, useState } from 'react';
import { Link } from 'wouter';
import { read } from '../../api/client.ts';
import { graphql } from '../../api/graphql.ts';
import { useLive } from '../../api/use-live.ts';
import { Card, Page, Table } from '../../ui/Page.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Blank, Missing, Stale } from '../../ui/states.tsx';
import { useTexts } from './texts.ts';

const searchQuery = graphql(`
  query FindCustomers($search: String!) {
    customers(search: $search) {
      id
      name
      customerNumber
    }
  }
`);

export function SearchPage() {
  const t = useTexts();
  const [search, setSearch] = useState('');
  const live = useLive(useCallback(() => read(searchQuery, { search }), [search]));
  const found = live.data?.customers;

  return (
    <Page title={t('customers')} intro={t('intro')}>
      <SearchField label={t('search')} autoFocus onSearch={setSearch} />
      <Stale live={live} />
      <Card>
        {!found && <Missing live={live} />}
        {found?.length === 0 && <Blank icon={SearchX} title={t('none')} hint={t('noneHint')} />}
        {found && found.length > 0 && (
          <Table
            label={t('customers')}
            rows={found}
            columns={[
              [t('name'), ({ id, name }) => <Link href={`/customers/${id}`}>{name}</Link>],
              [t('number'), ({ customerNumber }) => customerNumber],
            ]}
          />
        )}
      </Card>
    </Page>
  );
}
