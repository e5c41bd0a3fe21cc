import { contractStatusTones } from '@insurance/tokens';
import { useNavigation } from '@react-navigation/native';
import { useFormats } from '../../language/language';
import { LinkRow } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconTile } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { kindGlyphs, useContractName, type Contract } from './contract';
import { useContractTerms, useContractTexts } from './texts';

export function StatusChip({ status }: Pick<Contract, 'status'>) {
  const terms = useContractTerms();
  return <Chip label={terms.status[status]} tone={contractStatusTones[status]} />;
}

function Premium({ contract }: { contract: Contract }) {
  const t = useContractTexts();
  const format = useFormats();
  const { interval, annualPremiumCents, premiumIncludesTax } = contract;
  const amount = t(interval === 'SINGLE' ? 'once' : 'perYear', {
    amount: format.money(annualPremiumCents),
  });
  return (
    <Text size="small" figures>
      {premiumIncludesTax ? amount : t('plusTax', { amount })}
    </Text>
  );
}

/** `brief` leaves out the premium, and the status where it is the usual one. */
export function ContractRow({ contract, brief }: { contract: Contract; brief?: boolean }) {
  const navigation = useNavigation();
  const nameOf = useContractName();
  const { id, kind, status, number, insuredObject } = contract;
  return (
    <LinkRow
      leading={
        <IconTile glyph={kindGlyphs[kind]} colour={status === 'ENDED' ? 'muted' : 'brand'} />
      }
      onPress={() => navigation.navigate('Contract', { id })}
    >
      <Stack>
        <Text strong>{nameOf(contract)}</Text>
        <Text size="small" colour="muted">
          {brief ? (insuredObject ?? number) : [number, insuredObject].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {!(brief && status === 'ACTIVE') && (
        <Row gap="s" wrap>
          <StatusChip status={status} />
          {!brief && <Premium contract={contract} />}
        </Row>
      )}
    </LinkRow>
  );
}
