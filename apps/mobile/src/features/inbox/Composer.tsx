import { sizes, space } from '@insurance/tokens';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useId } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useOnline } from '../../api/transport';
import { Button } from '../../ui/Button';
import { FieldMessage, Input } from '../../ui/forms/Field';
import { SubmitNotice } from '../../ui/forms/Submit';
import { layout } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { makeStyles } from '../../ui/theme';
import { useInboxTexts } from './texts';
import { useMessageForm } from './use-message-form';

const mostLines = 5;
const charactersPerLine = 30;

/** A phone's field grows by itself; a browser's has to be told its height. */
const linesFor = (text: string) =>
  text
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(line.length / charactersPerLine) || 1), 0);

export function Composer({ threadId }: { threadId: string }) {
  const t = useInboxTexts();
  const styles = useStyles();
  const id = useId();
  const online = useOnline();
  const form = useMessageForm({ threadId });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const { ref, value, onChange } = field;

  return (
    <View style={styles.bar}>
      <Stack gap="s" style={[layout.column, layout.gutter]}>
        <SubmitNotice failure={form.failure} />
        <FieldMessage id={id} error={fieldState.error} />
        <Row gap="s" style={styles.row}>
          <Input
            ref={ref}
            fieldId={id}
            aria-label={t('body')}
            placeholder={t('body')}
            invalid={fieldState.invalid}
            multiline
            rows={Math.min(linesFor(value), mostLines)}
            // The field is emptied once the message is through, which would take new words with it.
            readOnly={form.busy}
            value={value}
            onChangeText={onChange}
            style={styles.input}
          />
          <Button
            iconOnly
            glyph={SendHorizontal}
            label={t('send')}
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
          />
        </Row>
      </Stack>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { paddingVertical: space.m, borderTopWidth: 1, borderColor: palette.divider },
  row: { alignItems: 'flex-end' },
  input: { flex: 1, minHeight: sizes.target, maxHeight: 160, paddingVertical: 10 },
}));
