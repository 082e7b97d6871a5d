export const PERMISSIONS = [
  'viewProfit',
  'viewCost',
  'editPrice',
  'purchase',
  'manageProducts',
  'manageCustomers',
  'voidSale',
  'promotions',
] as const;

export type Permission = (typeof PERMISSIONS)[number];
export type Permissions = Record<Permission, boolean>;

/** What an action demands: any active membership, one permission, or ownership. */
export type Requirement = 'member' | Permission | 'owner';

/** Who may read a value. Each level includes the ones before it; `server` reaches no device. */
const ACCESS_LEVELS = ['member', 'profit', 'cost', 'owner', 'server'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];

export interface Membership {
  role: 'owner' | 'staff';
  perms: Permissions;
}

export function createPermissions(granted: Partial<Permissions> = {}): Permissions {
  const entries = PERMISSIONS.map((permission) => [permission, granted[permission] ?? false]);
  return Object.fromEntries(entries) as Permissions;
}

export function hasPermission(member: Membership, requirement: Requirement): boolean {
  if (member.role === 'owner' || requirement === 'member') return true;
  if (requirement === 'owner') return false;
  // Purchase costs reveal profit, so viewCost has no effect without viewProfit.
  if (requirement === 'viewCost') return member.perms.viewCost && member.perms.viewProfit;
  return member.perms[requirement];
}

export function getAccessLevel(member: Membership): AccessLevel {
  if (hasPermission(member, 'owner')) return 'owner';
  if (hasPermission(member, 'viewCost')) return 'cost';
  return hasPermission(member, 'viewProfit') ? 'profit' : 'member';
}

export function hasAccess(granted: AccessLevel, required: AccessLevel): boolean {
  return ACCESS_LEVELS.indexOf(granted) >= ACCESS_LEVELS.indexOf(required);
}
