import type { Invitation, ItemList } from '@waypact/core';

import type { LocalNotification, NotificationChannelId } from '@/platform/notifications/types';
import type { Preferences } from '@/platform/preferences';

import type { Account } from './account';
import { alertModule } from './group-trips/alert-module';
import type { IncomingAlert } from './group-trips/alert-state';
import { EMERGENCY_SERVICES_NOTICE, getSafeTitle, getSosTitle } from './group-trips/alert-wording';
import { planModule } from './plans/plan-module';

const PREFERENCE_BY_CHANNEL = {
  alerts: 'notifyOnAlerts',
  'plan-changes': 'notifyOnPlanChanges',
  invitations: 'notifyOnInvitations',
} satisfies Record<NotificationChannelId, keyof Preferences>;

/** Alerts notify at any time. Other news shows in the app while it is on screen. */
function isChannelEnabled({ preferences, services }: Account, channelId: NotificationChannelId): boolean {
  const isPreferred = preferences.store.getState()[PREFERENCE_BY_CHANNEL[channelId]];
  return isPreferred && (channelId === 'alerts' || !services.lifecycle.getState().isForeground);
}

function logFailure(error: unknown): void {
  console.warn('notification request failed', error);
}

function showNotification(account: Account, notification: LocalNotification): void {
  if (!isChannelEnabled(account, notification.channelId)) return;
  account.services.notifications.showNotification(notification).catch(logFailure);
}

function dismissNotification({ services }: Account, id: string): void {
  services.notifications.dismissNotifications(id).catch(logFailure);
}

function notifyOfAlerts(account: Account): void {
  function showSafeNotification(alert: IncomingAlert): void {
    showNotification(account, {
      id: `safe/${alert.planId}/${alert.senderId}`,
      channelId: 'alerts',
      title: getSafeTitle(alert),
      body: alert.planTitle,
      path: `/plans/${alert.planId}/trip`,
    });
  }

  function showSosNotification(alert: IncomingAlert): void {
    showNotification(account, {
      id: alert.id,
      channelId: 'alerts',
      title: getSosTitle(alert),
      body: `${alert.planTitle} · ${EMERGENCY_SERVICES_NOTICE}`,
      path: `/plans/${alert.planId}/trip?focusedUserId=${alert.senderId}`,
    });
  }

  account.getModule(alertModule).addSafeListener(showSafeNotification);
  account.getModule(alertModule).store.subscribe((state, previousState) => {
    const alerts = state.incomingAlerts.filter(({ isAcknowledged }) => !isAcknowledged);
    const previousIds = new Set(
      previousState.incomingAlerts.filter(({ isAcknowledged }) => !isAcknowledged).map(({ id }) => id),
    );
    for (const alert of alerts) if (!previousIds.delete(alert.id)) showSosNotification(alert);
    for (const id of previousIds) dismissNotification(account, id);
  });
}

function notifyOfPlanChanges(account: Account): void {
  const plans = account.getModule(planModule);
  plans.addPlanListener((plan, previousPlan) => {
    if (!previousPlan) return;
    const notification = {
      id: plan.id,
      channelId: 'plan-changes',
      title: plan.title,
      path: `/plans/${plan.id}`,
    } as const;
    if (plan.status !== previousPlan.status && plan.role !== 'owner') {
      const body = plan.status === 'active' ? 'The trip has started.' : 'The trip has ended.';
      showNotification(account, { ...notification, body, path: `${notification.path}/trip` });
    } else if (plan.version > previousPlan.version && plan.updatedBy !== account.userId) {
      const author = plan.members.find(({ userId }) => userId === plan.updatedBy);
      showNotification(account, {
        ...notification,
        body: author ? `${author.displayName} changed the plan.` : 'The plan has changed.',
      });
    }
  });
  plans.addRemovalListener((planId) => dismissNotification(account, planId));
}

async function notifyOfInvitation(account: Account, invitationId: string): Promise<void> {
  if (!isChannelEnabled(account, 'invitations')) return dismissNotification(account, invitationId);
  const response = await account.api.get<ItemList<Invitation>>('/invitations').catch(() => undefined);
  const invitation = response?.data.items.find(({ id }) => id === invitationId);
  if (!invitation) return dismissNotification(account, invitationId);
  showNotification(account, {
    id: invitationId,
    channelId: 'invitations',
    title: `${invitation.ownerName} invited you`,
    body: invitation.title,
    path: '/invites',
  });
}

/** Raises the system notifications that the device's preferences allow. */
export function notificationModule(account: Account): void {
  notifyOfAlerts(account);
  notifyOfPlanChanges(account);
  account.connection.addEventListener(
    'invitation:updated',
    ({ invitationId }) => void notifyOfInvitation(account, invitationId),
  );
  account.addCloseHandler((reason) => reason !== 'suspended' && account.services.notifications.dismissNotifications());
}
