import { useStatementTexts } from '../screen-texts';
import { amend, isFrozen, type Content, type Side } from '../statement';
import { steps, type Progress, type Step } from '../stored-statement';
import { AccountStep } from './AccountStep';
import { Answers } from './Answers';
import { PartyStep } from './PartyStep';
import { SceneStep } from './SceneStep';
import { Signing } from './Signing';
import { SketchStep } from './SketchStep';

export function CurrentStep({
  progress,
  save,
}: {
  progress: Progress;
  save: (progress: Progress) => unknown;
}) {
  const t = useStatementTexts();
  const { statement, step, reviewed } = progress;
  const { scene, parties, accounts, sketch } = statement;
  const open = (to: Step) =>
    void save({ statement, step: to, reviewed: reviewed || to === 'review' });
  const change = (changes: Partial<Content>) =>
    void save({ ...progress, statement: amend(statement, changes) });
  const next = reviewed
    ? { label: t('toReview'), go: () => open('review') }
    : { label: t('next'), go: () => open(steps[steps.indexOf(step) + 1] ?? 'review') };
  const side: Side = step.endsWith('B') ? 'B' : 'A';

  switch (step) {
    case 'scene':
      return <SceneStep value={scene} onChange={(value) => change({ scene: value })} next={next} />;
    case 'partyA':
    case 'partyB':
      return (
        <PartyStep
          side={side}
          value={parties[side]}
          onChange={(value) => change({ parties: { ...parties, [side]: value } })}
          next={next}
        />
      );
    case 'accountA':
    case 'accountB':
      return (
        <AccountStep
          side={side}
          value={accounts[side]}
          onChange={(value) => change({ accounts: { ...accounts, [side]: value } })}
          next={next}
        />
      );
    case 'sketch':
      return (
        <SketchStep value={sketch} onChange={(value) => change({ sketch: value })} next={next} />
      );
    case 'review':
      return (
        <>
          <Answers statement={statement} onOpen={isFrozen(statement) ? undefined : open} />
          <Signing
            statement={statement}
            onChange={(signed) => void save({ ...progress, statement: signed })}
          />
        </>
      );
  }
}
