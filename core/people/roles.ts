import type { Role } from '../api/route';

export const roleNames: Record<Role, string> = {
  technician: 'Technician',
  controller: 'Controller',
  parts: 'Parts advisor',
};
