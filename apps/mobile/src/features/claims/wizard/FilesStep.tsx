import { maxFiles } from '@insurance/domain/file-rules';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { AttachmentField, useIsAttaching } from '../../files';
import { claimPlace } from '../drafts';
import type { StepProps } from './step';
import { useWizardTexts } from './texts';

export function FilesStep({ draft, change, next }: StepProps) {
  const t = useWizardTexts();
  const place = claimPlace(draft.id);
  const isAttaching = useIsAttaching(place);
  return (
    <>
      <Text colour="muted">{t('filesIntro')}</Text>
      <AttachmentField
        place={place}
        files={draft.files}
        max={maxFiles.claim}
        onChange={(files) => change({ files })}
      />
      <Button label={t('next')} onPress={next} disabled={isAttaching} />
    </>
  );
}
