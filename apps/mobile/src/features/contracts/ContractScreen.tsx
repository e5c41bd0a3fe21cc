import { space } from '@insurance/tokens';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useSync } from '../../api/sync';
import { useFormats } from '../../language/language';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { FactRow, RowGroup, Section } from '../../ui/Card';
import { Icon, IconTile } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { ReportClaimButton } from '../claims';
import { ContractDocuments } from '../documents';
import { kindGlyphs, useContractName, type Contract } from './contract';
import { StatusChip } from './ContractRow';
import { NoContract } from './ContractsScreen';
import { useContractTerms, useContractTexts } from './texts';

function Facts({ contract }: { contract: Contract }) {
  const t = useContractTexts();
  const terms = useContractTerms();
  const format = useFormats();
  const amount = format.money(contract.annualPremiumCents);
  return (
    <Section title={t('details')}>
      <RowGroup>
        <FactRow label={t('number')} value={contract.number} />
        {contract.insuredObject && <FactRow label={t('insured')} value={contract.insuredObject} />}
        <FactRow label={t('start')} value={format.day(contract.startDate)} />
        {contract.endDate && <FactRow label={t('end')} value={format.day(contract.endDate)} />}
        <FactRow
          label={t(contract.interval === 'SINGLE' ? 'singlePremium' : 'annualPremium')}
          value={contract.premiumIncludesTax ? amount : t('plusTax', { amount })}
        />
        <FactRow label={t('interval')} value={terms.interval[contract.interval]} />
      </RowGroup>
    </Section>
  );
}

function CoverageLine({ name, limitCents, deductibleCents }: Contract['coverage'][number]) {
  const t = useContractTexts();
  const format = useFormats();
  const terms = [
    limitCents && t('limit', { amount: format.sum(limitCents) }),
    deductibleCents && t('deductible', { amount: format.sum(deductibleCents) }),
  ];
  return (
    <Row gap="m" accessible style={{ paddingHorizontal: space.l, paddingVertical: space.m }}>
      <Icon glyph={Check} colour="brand" />
      <Stack fill>
        <Text>{name}</Text>
        <Text size="small" colour="muted" figures>
          {terms.filter(Boolean).join(' · ') || t('included')}
        </Text>
      </Stack>
    </Row>
  );
}

function ContractDetail({ contract }: { contract: Contract }) {
  const t = useContractTexts();
  const terms = useContractTerms();
  const navigation = useNavigation();
  return (
    <>
      <Row gap="m" wrap>
        <IconTile glyph={kindGlyphs[contract.kind]} />
        {contract.product && <Text colour="muted">{terms.kind[contract.kind]}</Text>}
        <StatusChip status={contract.status} />
      </Row>
      <ReportClaimButton contract={contract} />
      <Facts contract={contract} />
      {contract.coverage.length > 0 && (
        <Section title={t('cover')}>
          <RowGroup>
            {contract.coverage.map((line) => (
              <CoverageLine key={line.name} {...line} />
            ))}
          </RowGroup>
        </Section>
      )}
      <ContractDocuments contractId={contract.id} />
      <Button
        kind="secondary"
        glyph={MessageCircle}
        label={t('askAgency')}
        onPress={() => navigation.navigate('NewMessage', { contractId: contract.id })}
      />
    </>
  );
}

export function ContractScreen({ route }: ScreenProps<'Contract'>) {
  const t = useContractTexts();
  const sync = useSync();
  const nameOf = useContractName();
  const contract = sync.data?.contracts.find(({ id }) => id === route.params.id);
  return (
    <Screen title={contract ? nameOf(contract) : t('contract')} windowTitle={t('contract')}>
      <Loaded query={sync}>
        {() =>
          contract ? <ContractDetail contract={contract} /> : <NoContract title={t('gone')} />
        }
      </Loaded>
    </Screen>
  );
}
