import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAssistanceTexts } from './texts';

const steps = [1, 2, 3, 4, 5, 6, 7] as const;

export function Checklist() {
  const t = useAssistanceTexts();
  return (
    <Card>
      <Stack role="list" gap="m">
        {steps.map((step) => (
          <Row key={step} role="listitem" accessible gap="m" style={styles.step}>
            <Text strong figures colour="brand">
              {step}
            </Text>
            <Stack fill>
              <Text>{t(`step${step}`)}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
