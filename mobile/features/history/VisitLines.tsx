import type { Visit } from '@workshop/core/api/vehicles';
import { formatLength } from '@workshop/core/clock/countdown';
import { payTypeNames } from '@workshop/core/jobs/lines';
import { dotted } from '@workshop/core/jobs/words';
import { writeUpPartNames, writeUpParts } from '@workshop/core/jobs/write-up';
import { SECOND } from '@workshop/core/time/calendar';
import { Stack, Text } from '../../components';

/** A visit's work, with each line's time and write-up. Imported history has only a description. */
export function VisitLines({ lines, description }: Pick<Visit, 'lines' | 'description'>) {
  if (lines.length === 0) return <Text>{description}</Text>;
  return lines.map(({ id, payType, workedSeconds, writeUp, ...line }) => {
    const detail = dotted(
      payType !== 'customer' && payTypeNames[payType],
      workedSeconds > 0 && `${formatLength(workedSeconds * SECOND)} worked`,
    );
    return (
      <Stack key={id} gap="none">
        <Text>{line.description}</Text>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {writeUpParts.map((part) =>
          writeUp?.[part] ? (
            <Text key={part} variant="small">{`${writeUpPartNames[part]}: ${writeUp[part]}`}</Text>
          ) : null,
        )}
      </Stack>
    );
  });
}
