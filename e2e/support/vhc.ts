import { defaultVhcTemplate } from '@workshop/core/vhc/default-template';

export const VHC_GROUPS = [...new Set(defaultVhcTemplate.items.map(({ group }) => group))];
