import { coversVehicle } from '@insurance/domain/assistance-rules';
import { useState } from 'react';
import { useInsurer } from '../../api/insurer';
import { useSync } from '../../api/sync';
import { useToday } from '../../api/use-today';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { RadioGroup } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { newStatement } from './new-statement';
import { useStatementTexts } from './screen-texts';
import type { Statement } from './statement';
import { useFormWords } from './texts';

export function Introduction({ onStart }: { onStart: (statement: Statement) => unknown }) {
  const t = useStatementTexts();
  const words = useFormWords();
  const customer = useSync().data;
  const insurer = useInsurer();
  const today = useToday();
  const vehicles = customer?.contracts.filter((contract) => coversVehicle(today, contract)) ?? [];
  const [chosen, choose] = useState<string>();
  const contractId = chosen ?? vehicles[0]?.id ?? '';
  const contract = vehicles.find(({ id }) => id === contractId);

  return (
    <>
      <Text>{t('intro')}</Text>
      <Notice tone="info" text={words('noAdmission')} />
      {vehicles.length > 0 && (
        <Section title={t('whichVehicle')}>
          <RadioGroup
            label={t('whichVehicle')}
            options={[
              ...vehicles.map(({ id, insuredObject, number }) => ({
                value: id,
                label: insuredObject ?? number,
              })),
              { value: '', label: t('otherVehicle') },
            ]}
            value={contractId}
            onChange={choose}
          />
        </Section>
      )}
      <Button
        label={t('start')}
        onPress={() => onStart(newStatement(customer, contract, insurer?.name))}
      />
    </>
  );
}
