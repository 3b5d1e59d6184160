import type { TyreSizes } from '@workshop/core/api/vhc-records';
import { Card, Row, Stack, Text } from '../../components';

function sizeLines(sizes: TyreSizes | null): string[] {
  if (!sizes) return ['Not entered'];
  return sizes.rear ? [`Front ${sizes.front}`, `Rear ${sizes.rear}`] : [sizes.front];
}

export function SizeCard({ sizes, onPress }: { sizes: TyreSizes | null; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="small" tone="quiet">
            {sizes?.fromEarlierVisit ? 'Size, from an earlier visit' : 'Size'}
          </Text>
          {sizeLines(sizes).map((line) => (
            <Text key={line} variant="strong" tabular>
              {line}
            </Text>
          ))}
        </Stack>
        <Text variant="label" tone="action">
          {sizes ? 'Change' : 'Enter'}
        </Text>
      </Row>
    </Card>
  );
}
