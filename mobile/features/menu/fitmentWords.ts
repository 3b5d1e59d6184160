import type { MenuItem } from '@workshop/core/api/menu';
import { dotted } from '@workshop/core/jobs/words';

export const fitmentWords = ({ makes, models, fuels }: MenuItem) =>
  dotted(makes.join(', ') || 'Every make', models.join(', '), fuels.join(', '));
