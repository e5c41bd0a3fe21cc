import { languages } from '@insurance/domain/formats';
import { languageNames, setLanguage, useLanguage } from '../../language/language';
import { changeSettings, useSettings } from '../../settings/settings';
import { RowGroup, Section } from '../../ui/Card';
import { RadioGroup } from '../../ui/Choice';
import { Toggle } from '../../ui/Toggle';
import { PushToggle } from '../notifications';
import { useProfileTexts } from './texts';

export function Settings() {
  const t = useProfileTexts();
  const language = useLanguage();
  const analytics = useSettings((settings) => settings.analytics);
  return (
    <>
      <Section title={t('settings')}>
        <RowGroup>
          <PushToggle />
          <Toggle
            label={t('analytics')}
            hint={t('analyticsHint')}
            value={analytics}
            onChange={(on) => changeSettings({ analytics: on })}
          />
        </RowGroup>
      </Section>
      <Section title={t('language')}>
        <RadioGroup
          label={t('language')}
          options={languages.map((value) => ({ value, label: languageNames[value] }))}
          value={language}
          onChange={setLanguage}
        />
      </Section>
    </>
  );
}
