import { isOpenClaim, whoseTurn } from '@insurance/domain/claim-rules';
import { useNavigation } from '@react-navigation/native';
import { LinkRow, RowGroup, Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { ClaimSummary } from './claim';
import { EntryRow, useEntries } from './ClaimRows';
import { useClaimTexts } from './texts';

const shown = 3;

const isCustomersTurn = ({ state }: ClaimSummary) => Number(whoseTurn(state) === 'CUSTOMER');

/** Home's banners: what is unsent, then what waits for the customer, then what is with the agency. */
export function OpenClaims({ claims }: { claims: readonly ClaimSummary[] }) {
  const t = useClaimTexts();
  const navigation = useNavigation();
  const entries = useEntries(
    claims
      .filter(({ state }) => isOpenClaim(state))
      .sort((a, b) => isCustomersTurn(b) - isCustomersTurn(a)),
  );
  if (entries.length === 0) return null;
  return (
    <Section title={t('openClaims', { count: entries.length })}>
      <RowGroup>
        {entries.slice(0, shown).map((entry) => (
          <EntryRow key={entry.id} entry={entry} brief />
        ))}
        {entries.length > shown && (
          <LinkRow onPress={() => navigation.navigate('Tabs', { screen: 'Claims' })}>
            <Text strong colour="brand">
              {t('allClaims')}
            </Text>
          </LinkRow>
        )}
      </RowGroup>
    </Section>
  );
}
