import { Button } from '@mantine/core';
import { Mail } from 'lucide-react';
import { useCallback } from 'react';
import { pick, read, write } from '../../api/client.ts';
import { useLive } from '../../api/use-live.ts';
import { useFormats } from '../../ui/i18n.ts';
import { Notice } from '../../ui/marks.tsx';
import { Card } from '../../ui/Page.tsx';
import { Missing } from '../../ui/states.tsx';
import { useSubmit } from '../../ui/use-form.ts';
import { orderMutation, postedCodeQuery } from './queries.ts';
import { useTexts } from './texts.ts';

const refusals = ['NOT_ALLOWED', 'RESEND_TOO_SOON', 'TOO_MANY_REQUESTS'] as const;

export function OrderLetter({ customerId }: { customerId: string }) {
  const t = useTexts();
  const format = useFormats();
  const live = useLive(useCallback(() => read(postedCodeQuery, { id: customerId }), [customerId]));
  const { submit, pending, messageAt } = useSubmit(({ code }) => {
    const known = refusals.find((each) => each === code);
    return known && t(known);
  });
  const customer = live.data?.customer;
  const posted = customer?.postedCode;
  const order = () =>
    submit(async () =>
      pick(await write(orderMutation, { customerId }), (data) => data.orderLetter),
    );

  return (
    <Card title={t('access')}>
      {!customer && <Missing live={live} />}
      {customer && <p>{t(customer.activatedAt ? 'resetHint' : 'activationHint')}</p>}
      {posted && (
        <Notice tone="info">
          {posted.printedAt
            ? t('printedOn', { day: format.dayOf(posted.printedAt) })
            : t('ordered')}{' '}
          {t('validUntil', { day: format.dayOf(posted.expiresAt) })}
        </Notice>
      )}
      {messageAt('') && <Notice tone="danger">{messageAt('')}</Notice>}
      {customer && (
        <div>
          <Button
            variant="default"
            leftSection={<Mail size={16} />}
            loading={pending}
            onClick={() => void order()}
          >
            {t(customer.activatedAt ? 'orderReset' : 'orderActivation')}
          </Button>
        </div>
      )}
    </Card>
  );
}
