import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSync } from '../../../api/sync';
import { localFile, type Job } from '../../../outbox/job';
import { useOutbox } from '../../../outbox/use-outbox';
import { Screen } from '../../../ui/Screen';
import { JobProgress } from '../../files';
import { draftKey, newDraft, type Payout } from '../drafts';
import type { Report } from '../jobs';
import { Summary } from './Summary';
import { useWizardTexts } from './texts';

/** A claim between Send and the server's answer. It never expires here. */
export function Sending({ job }: { job: Job<Report> }) {
  const t = useWizardTexts();
  const outbox = useOutbox();
  const onFile = useSync().data?.bankAccount?.iban;

  // A claim that is discarded leaves nothing to show.
  const navigation = useNavigation();
  const isEditing = useRef(false);
  useEffect(
    () =>
      outbox.state.subscribe(({ jobs }) => {
        if (!isEditing.current && !jobs.some(({ id }) => id === job.id)) navigation.goBack();
      }),
    [outbox, job.id, navigation],
  );

  function edit() {
    const { iban, ...answers } = job.input;
    const given: Payout = iban === onFile ? 'onFile' : 'other';
    const value = newDraft(job.id, {
      ...answers,
      step: 5,
      files: job.files.map(localFile),
      payout: iban ? given : 'notMine',
      iban: iban && given === 'other' ? iban : '',
    });
    isEditing.current = true;
    return outbox.returnToDraft(job.id, { key: draftKey(job.id), value });
  }

  return (
    <Screen title={t('onItsWay')}>
      <JobProgress job={job} onEdit={edit} />
      <Summary report={job.input} />
    </Screen>
  );
}
