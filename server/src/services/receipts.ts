import type { PlanReceipt } from '@waypact/core';

import { defineServerState, type ServerContext } from '../context';
import { getDeliveryAudience, readDeliveryStatesByPlan } from '../db/delivery-reads';
import { type ReceiptWrite, updateDeliveredVersions } from '../db/plan-writes';
import type { SocketData } from '../realtime/cursors';
import { ApiError } from '../errors';
import { readAuthorizedPlan } from './plan-access';

/** One save draws a receipt from every member; the delay merges them into one write and one event. */
const FLUSH_DELAY_MS = 250;

class ReceiptBuffer {
  private pendingReceipts = new Map<string, ReceiptWrite>();
  private flushTimer?: NodeJS.Timeout;

  constructor(private readonly context: ServerContext) {
    context.addShutdownHandler(async () => {
      await this.flushReceipts();
      clearTimeout(this.flushTimer);
    });
  }

  addReceipt(receipt: ReceiptWrite): void {
    const key = receipt.planId + receipt.userId;
    if (receipt.version > (this.pendingReceipts.get(key)?.version ?? 0)) this.pendingReceipts.set(key, receipt);
    this.flushTimer ??= setTimeout(() => void this.flushReceipts(), FLUSH_DELAY_MS).unref();
  }

  private async flushReceipts(): Promise<void> {
    const { db, realtime, logger } = this.context;
    const receipts = [...this.pendingReceipts.values()];
    this.pendingReceipts.clear();
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    if (receipts.length === 0 || db.$client.ending) return;
    try {
      const rows = await updateDeliveredVersions(db, JSON.stringify(receipts));
      for (const row of rows) if (!row.isStored) this.addReceipt(row);
      for (const state of await readDeliveryStatesByPlan(db, [...new Set(rows.map(({ planId }) => planId))])) {
        const { planId, deliveredVersions } = state;
        realtime.publishPlanEvent(getDeliveryAudience(state), 'plan:receipts', { planId, deliveredVersions });
      }
    } catch (error) {
      logger.warn({ err: error }, 'receipt flush failed');
      for (const receipt of receipts) this.addReceipt(receipt);
    }
  }
}

const getReceiptBuffer = defineServerState((context) => new ReceiptBuffer(context));

/** Records that the socket's device has stored `version`. */
export async function recordReceipt(
  context: ServerContext,
  { userId, cursors }: SocketData,
  { planId, version }: PlanReceipt,
): Promise<void> {
  const cursor = cursors.get(planId);
  // A version that this socket was sent needs no query here: the write checks the membership again.
  if (!cursor?.isMember || version > cursor.version) {
    const plan = await readAuthorizedPlan(context, { planId, userId }, 'readPlan');
    if (version > plan.version)
      throw new ApiError('invalid_input', `version=${version} exceeds currentVersion=${plan.version}`);
  }
  getReceiptBuffer(context).addReceipt({ planId, userId, version });
}
