import { defaultVhcTemplate } from '@workshop/core/default-vhc-template';

export const VHC_GROUPS = [...new Set(defaultVhcTemplate.items.map(({ group }) => group))];
