import type { Plan, Role } from '../schemas/plans';

const ALL_ROLES: readonly Role[] = ['owner', 'edit', 'view'];
const EDITING_ROLES: readonly Role[] = ['owner', 'edit'];
const OWNER_ONLY: readonly Role[] = ['owner'];

const ROLES_BY_ACTION = {
  readPlan: ALL_ROLES,
  sharePosition: ALL_ROLES,
  sendAlert: ALL_ROLES,
  acknowledgeWarning: ALL_ROLES,
  reportContent: ALL_ROLES,
  editCheckpoints: EDITING_ROLES,
  readHistory: EDITING_ROLES,
  leavePlan: ['edit', 'view'],
  renamePlan: OWNER_ONLY,
  overwritePlan: OWNER_ONLY,
  deletePlan: OWNER_ONLY,
  duplicatePlan: OWNER_ONLY,
  startTrip: OWNER_ONLY,
  endTrip: OWNER_ONLY,
  manageInvitations: OWNER_ONLY,
  changeRole: OWNER_ONLY,
  removeMember: OWNER_ONLY,
  transferOwnership: OWNER_ONLY,
} satisfies Record<string, readonly Role[]>;

export type PlanAction = keyof typeof ROLES_BY_ACTION;

const rolesByAction = new Map<string, readonly Role[]>(Object.entries(ROLES_BY_ACTION));

/** Returns false for an `action` that the table does not list. */
export function hasPermission(role: Role, action: PlanAction): boolean {
  return rolesByAction.get(action)?.includes(role) ?? false;
}

/** An ended plan is read-only for every role. */
export function isPlanEditable(plan: Pick<Plan, 'role' | 'status'>): boolean {
  return plan.status !== 'ended' && hasPermission(plan.role, 'editCheckpoints');
}
