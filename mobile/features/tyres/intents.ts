import type { EnteredSizes, WheelQuote } from '@workshop/core/api/tyres';
import { dotted } from '@workshop/core/jobs/words';
import { counted } from '@workshop/core/text/plural';
import type { Intent } from '../../services/outbox/action';

export const saveSizes = (jobId: string, sizes: EnteredSizes): Intent<'saveTyreSizes'> => ({
  jobId,
  route: 'saveTyreSizes',
  input: { params: { id: jobId }, body: sizes },
  summary: dotted(
    'Tyre size',
    sizes.front,
    sizes.rear !== undefined && `rear ${sizes.rear ?? 'as the front'}`,
  ),
});

export const quoteTyres = (jobId: string, wheels: WheelQuote[]): Intent<'quoteTyres'> => ({
  jobId,
  route: 'quoteTyres',
  input: { body: { wheels } },
  summary: `Quote ${counted(wheels.length, 'tyre')}`,
});
