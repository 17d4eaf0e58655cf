import type { Alert } from '@waypact/core';
import { ConnectionPushGateway } from '@waypact/server/gateways/push';

/** Records what was sent. It also delivers, so that devices behave as in production. */
export class FakePushGateway extends ConnectionPushGateway {
  readonly registeredTokens: string[] = [];
  readonly sentAlerts: { planId: string; alert: Alert }[] = [];

  override register(token: string): Promise<void> {
    this.registeredTokens.push(token);
    return super.register(token);
  }

  override send(planId: string, alert: Alert): Promise<void> {
    this.sentAlerts.push({ planId, alert });
    return super.send(planId, alert);
  }
}
