import { claimRules } from '@insurance/domain/claim-rules';
import { space } from '@insurance/tokens';
import { StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useVault } from '../../../storage/use-vault';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { BackBar, Frame, ScreenTitle, Scroll } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useUiTexts } from '../../../ui/texts';
import { makeStyles } from '../../../ui/theme';
import { daysLeft, discardDraft, steps, type ClaimDraft, type Step } from '../drafts';
import { useClaimTexts } from '../texts';
import { useWizardTexts } from './texts';

function Discard({ onDiscard }: { onDiscard: () => void }) {
  const t = useWizardTexts();
  const [isAsking, setAsking] = useState(false);
  // The one button stays in place, so that it keeps the focus.
  return (
    <Stack gap="s">
      {isAsking && (
        <Notice tone="warning" text={t('discardQuestion')}>
          <Button kind="secondary" label={t('discardNow')} onPress={onDiscard} />
        </Notice>
      )}
      <Button
        kind="quiet"
        label={t(isAsking ? 'keep' : 'discard')}
        onPress={() => setAsking(!isAsking)}
      />
    </Stack>
  );
}

interface Props extends PropsWithChildren {
  step: Step;
  /** Undefined until the customer has entered something. */
  stored: ClaimDraft | undefined;
  saveFailed: boolean;
}

export function WizardFrame({ step, stored, saveFailed, children }: Props) {
  const t = useWizardTexts();
  const claimText = useClaimTexts();
  const ui = useUiTexts();
  const styles = useStyles();
  const navigation = useNavigation();
  const { work, lasting } = useVault();
  const leave = () => navigation.dispatch(StackActions.pop());
  const count = stored ? daysLeft(stored) : claimRules.draftDays;

  return (
    <Frame>
      <BackBar>
        <Stack fill />
        <Button kind="quiet" iconOnly glyph={X} label={ui('close')} onPress={leave} />
      </BackBar>
      <Scroll key={step}>
        <Stack gap="m">
          <Row gap="xs" aria-hidden>
            {steps.map((each) => (
              <View key={each} style={[styles.segment, each <= step && styles.reached]} />
            ))}
          </Row>
          <Row wrap spread style={styles.standing}>
            <Text size="small" strong colour="brand">
              {t('step', { step, steps: steps.length })}
            </Text>
            {stored && !saveFailed && (
              <Text size="small" colour="muted">
                {t(lasting ? 'saved' : 'savedInPage')}
              </Text>
            )}
          </Row>
          <ScreenTitle size="title">{t(`title${step}`)}</ScreenTitle>
        </Stack>
        {saveFailed && <Notice tone="danger" text={t('saveFailed')} />}
        {count <= claimRules.draftWarningDays && (
          <Notice tone="warning" text={claimText('draftDue', { count })} />
        )}
        {children}
        {stored && (
          <Discard
            onDiscard={() => {
              leave();
              void discardDraft(work, stored);
            }}
          />
        )}
      </Scroll>
    </Frame>
  );
}

const useStyles = makeStyles((palette) => ({
  segment: { flex: 1, height: space.xs, borderRadius: space.xs, backgroundColor: palette.divider },
  reached: { backgroundColor: palette.brand },
  standing: { columnGap: space.l },
}));
