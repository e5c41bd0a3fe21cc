import { space } from '@insurance/tokens';
import Check from 'lucide-react-native/icons/check';
import { useFormats } from '../../language/language';
import { RowGroup, Section } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Contract } from './contract';
import { useContractTexts } from './texts';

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

export function Coverage({ lines }: { lines: Contract['coverage'] }) {
  const t = useContractTexts();
  if (lines.length === 0) return null;
  return (
    <Section title={t('cover')}>
      <RowGroup>
        {lines.map((line) => (
          <CoverageLine key={line.name} {...line} />
        ))}
      </RowGroup>
    </Section>
  );
}
