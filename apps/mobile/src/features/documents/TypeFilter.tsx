import { documentTypes } from '@insurance/domain/document-rules';
import { radii, sizes, space } from '@insurance/tokens';
import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';
import { pressable } from '../../ui/Choice';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import type { Document } from './operations';
import { useDocumentTexts } from './texts';

type Choice = Document['type'] | undefined;

export function TypeFilter({
  value,
  onChange,
}: {
  value: Choice;
  onChange: (type: Choice) => void;
}) {
  const t = useDocumentTexts();
  const styles = useStyles();
  return (
    <Row gap="s" wrap role="radiogroup" aria-label={t('filter')}>
      {[undefined, ...documentTypes].map((type) => {
        const chosen = type === value;
        return (
          <Pressable
            key={type ?? 'all'}
            role="radio"
            aria-checked={chosen}
            {...pressable(() => onChange(type))}
            style={({ pressed }) => [
              styles.choice,
              pressed && styles.pressed,
              chosen && styles.chosen,
            ]}
          >
            {chosen && <Icon glyph={Check} colour="brand" size={18} />}
            <Text size="small" strong colour={chosen ? 'brand' : 'text'}>
              {type ? t(`all${type}`) : t('all')}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  choice: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  pressed: { backgroundColor: palette.pressed },
  chosen: { borderColor: palette.brand, backgroundColor: `${palette.brand}1A` },
}));
