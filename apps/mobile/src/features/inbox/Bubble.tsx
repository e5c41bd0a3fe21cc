import type { Sender } from '@insurance/domain/inbox-rules';
import { radii, space } from '@insurance/tokens';
import { View } from 'react-native';
import { useFormats } from '../../language/language';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useInboxTexts } from './texts';

interface Message {
  sender: Sender;
  authorName: string | null;
  body: string;
  sentAt: string;
}

export function Bubble({ message }: { message: Message }) {
  const t = useInboxTexts();
  const format = useFormats();
  const styles = useStyles();
  const { sender, authorName, body, sentAt } = message;
  const mine = sender === 'CUSTOMER';
  return (
    <Stack gap="xs" accessible style={mine ? styles.mine : styles.theirs}>
      <View style={[styles.bubble, mine ? styles.myBubble : styles.theirBubble]}>
        <Text selectable colour={mine ? 'onBrand' : 'text'}>
          {body}
        </Text>
      </View>
      <Text size="small" colour="muted">
        {mine ? t('sent') : authorName} · {format.dayOf(sentAt)}, {format.timeOf(sentAt)}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  mine: { alignItems: 'flex-end', paddingLeft: space.xxl },
  theirs: { alignItems: 'flex-start', paddingRight: space.xxl },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radii.card,
  },
  myBubble: { backgroundColor: palette.brand, borderBottomRightRadius: space.xs },
  theirBubble: { backgroundColor: palette.surface, borderBottomLeftRadius: space.xs },
}));
