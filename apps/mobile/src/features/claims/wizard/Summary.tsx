import { formatIban } from '@insurance/domain/iban-format';
import { radii, sizes, space } from '@insurance/tokens';
import { Pressable } from 'react-native';
import { useSync } from '../../../api/sync';
import { scaled } from '../../../device/font-scale';
import type { LocalFile } from '../../../outbox/job';
import { RowGroup } from '../../../ui/Card';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { useContractName } from '../../contracts';
import { useClaimWords } from '../claim';
import type { Step } from '../drafts';
import type { Report } from '../jobs';
import { useWizardTexts } from './texts';

interface Props {
  report: Report;
  /** Left out where the files are shown elsewhere. */
  files?: readonly LocalFile[];
  onChange?: (step: Step) => void;
}

/** All that a claim says, each answer with its link back to the step that asked for it. */
export function Summary({ report, files, onChange }: Props) {
  const t = useWizardTexts();
  const styles = useStyles();
  const words = useClaimWords();
  const nameOf = useContractName();
  const contract = useSync().data?.contracts.find(({ id }) => id === report.contractId);

  const answers: [Step, string, string | undefined][] = [
    [1, t('contract'), contract && `${nameOf(contract)}\n${contract.number}`],
    [2, t('when'), words.moment(report.occurredAt)],
    [2, t('place'), report.place],
    [2, t('description'), report.description],
    [3, t('files'), files && (files.map(({ name }) => name).join('\n') || t('noFiles'))],
    [4, t('payout'), report.iban ? formatIban(report.iban) : t('notMine')],
  ];

  return (
    <RowGroup>
      {answers.map(
        ([step, label, value]) =>
          value && (
            <Row key={label} wrap style={styles.row}>
              <Stack fill accessible style={styles.words}>
                <Text size="small" colour="muted">
                  {label}
                </Text>
                <Text selectable>{value}</Text>
              </Stack>
              {onChange && (
                <Pressable
                  role="button"
                  aria-label={t('changeWhat', { what: label })}
                  onPress={() => onChange(step)}
                  style={({ pressed }) => [styles.link, pressed && styles.pressed]}
                >
                  <Text strong colour="brand">
                    {t('change')}
                  </Text>
                </Pressable>
              )}
            </Row>
          ),
      )}
    </RowGroup>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { alignItems: 'flex-start', padding: space.xs },
  words: { flexBasis: scaled(150), paddingHorizontal: space.m, paddingVertical: space.s },
  link: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: palette.pressed },
}));
