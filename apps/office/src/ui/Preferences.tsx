import { languages } from '@insurance/domain/formats';
import { ActionIcon, Popover, Stack, useMantineColorScheme } from '@mantine/core';
import { Languages } from 'lucide-react';
import { useId } from 'react';
import { setLanguage, useLanguage } from './i18n.ts';
import { useTexts } from './texts.ts';
import styles from './ui.module.css';

interface ChoiceProps<Value> {
  legend: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
}

function Choice<Value extends string>({
  legend,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const name = useId();
  return (
    <fieldset className={styles.choice}>
      <legend>{legend}</legend>
      <div>
        {options.map((option) => (
          <label key={option}>
            <input
              type="radio"
              name={name}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {labelOf(option)}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

const ownNames = { de: 'Deutsch', en: 'English' };

export function Preferences() {
  const t = useTexts();
  const language = useLanguage();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  return (
    <Popover
      position="bottom-end"
      width={288}
      trapFocus
      returnFocus
      transitionProps={{ duration: 0 }}
    >
      <Popover.Target>
        <ActionIcon aria-label={t('settings')} title={t('settings')}>
          <Languages size={20} />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown>
        <Stack gap="sm">
          <Choice
            legend={t('language')}
            options={languages}
            labelOf={(option) => ownNames[option]}
            value={language}
            onChange={setLanguage}
          />
          <Choice
            legend={t('appearance')}
            options={['auto', 'light', 'dark']}
            labelOf={t}
            value={colorScheme}
            onChange={setColorScheme}
          />
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
