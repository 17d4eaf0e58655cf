import { diffPlans, type Plan, type PlanContent } from '@waypact/core';

/** The `version` of a plan whose creation the server has not confirmed. */
export const UNCREATED_VERSION = 0;

export type VersionedContent = Pick<Plan, 'version' | 'title' | 'checkpoints'>;

export interface QueuedSave {
  saveId: string;
  content: PlanContent;
  /** Set on an overwrite: the version that the owner chose to replace. */
  overwrittenVersion?: number;
}

/** The user's unsent work on a plan: a chain from `base` through `queuedSaves` to `draft`. */
export interface PlanEdits {
  planId: string;
  /** The server version from which the chain starts. */
  base: VersionedContent;
  queuedSaves: QueuedSave[];
  draft?: PlanContent;
  /** When the chain was started. */
  createdAt: string;
  /** True while the conflict dialog is due. */
  isReviewRequested?: boolean;
}

export function createEdits(planId: string, { version, title, checkpoints }: VersionedContent): PlanEdits {
  return { planId, base: { version, title, checkpoints }, queuedSaves: [], createdAt: new Date().toISOString() };
}

export function hasEqualContent(first: PlanContent, second: PlanContent): boolean {
  return Object.keys(diffPlans(first, second)).length === 0;
}

/** Returns the content from which the draft derives. */
export function getDraftBase({ queuedSaves, base }: PlanEdits): PlanContent {
  return queuedSaves.at(-1)?.content ?? base;
}

/** Replaces the draft, dropping one that changes nothing. Returns undefined if no work remains. */
export function setDraft(edits: PlanEdits, content: PlanContent | undefined): PlanEdits | undefined {
  if (content && !hasEqualContent(getDraftBase(edits), content)) {
    return { ...edits, draft: { title: content.title, checkpoints: content.checkpoints } };
  }
  return edits.queuedSaves.length > 0 ? { ...edits, draft: undefined } : undefined;
}

/** Makes the first queued save, which the server stored as `savedVersion`, the base of the rest of the chain. */
export function confirmFirstSave(edits: PlanEdits, savedVersion: number): PlanEdits | undefined {
  const [save, ...queuedSaves] = edits.queuedSaves;
  return setDraft({ ...edits, base: { ...save!.content, version: savedVersion }, queuedSaves }, edits.draft);
}

/** Collapses the chain into a draft, because every later link derives from a save that the server refused. */
export function revertQueuedSaves(edits: PlanEdits): PlanEdits | undefined {
  return setDraft({ ...edits, queuedSaves: [] }, edits.draft ?? getDraftBase(edits));
}

/**
 * True if `plan` has a later version than the draft's base or, after a restored backup, an earlier one.
 * While a save is queued, a later version may be its own.
 */
export function isDraftStale(edits: PlanEdits | undefined, plan: Plan | undefined): boolean {
  return edits?.queuedSaves.length === 0 && plan !== undefined && edits.base.version !== plan.version;
}
