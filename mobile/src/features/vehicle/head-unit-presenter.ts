import { type AlertKind, isGroupTripRetained, joinMetadata, type Plan, type UnitSystem } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import type { SessionController } from '@/auth/session-controller';
import { describeGuidance, ICON_BY_MANEUVER } from '@/features/guidance/maneuver-card';
import type { HeadUnitAction, HeadUnitAlert, HeadUnitDisplay, HeadUnitGuidance } from '@/platform/head-unit/types';
import type { Account } from '@/sync/account';
import {
  DELIVERY_NOTICE,
  EMERGENCY_SERVICES_NOTICE,
  getSosTitle,
  getStatusTitle,
  LABEL_BY_ALERT_KIND,
} from '@/sync/group-trips/alert-wording';
import { isSharingPosition, participationModule } from '@/sync/group-trips/participation-module';
import { TripViewModel, type TripViewState } from '@/sync/group-trips/trip-view-model';
import { planModule } from '@/sync/plans/plan-module';

export const NO_TRIP_MESSAGE = 'Start or join a trip in Waypact on your phone.';

/** Prefers a joined trip, then an active one, then one that still accepts alerts; among equals, the latest. */
function selectPlanId(account: Account): string | undefined {
  const participations = account.getModule(participationModule).store.getState();
  function getPriority(plan: Plan): number {
    return Number(isSharingPosition(plan, participations[plan.id])) + Number(plan.status === 'active');
  }
  return Object.values(account.getModule(planModule).store.getState().plans)
    .filter((plan) => isGroupTripRetained(plan, Date.now()))
    .sort(
      (first, second) => getPriority(second) - getPriority(first) || second.startedAt!.localeCompare(first.startedAt!),
    )[0]?.id;
}

function buildGuidance(
  { nextCheckpoint, fix, guidance }: TripViewState,
  units: UnitSystem,
): HeadUnitGuidance | undefined {
  if (!nextCheckpoint || !fix) return undefined;
  const { status, progress, distanceToDestinationM = 0 } = guidance;
  const maneuver = status === 'guiding' && !progress?.isOffRoute ? progress?.nextStep.maneuver : undefined;
  return {
    destination: nextCheckpoint,
    origin: fix,
    remainingDistanceM: progress?.remainingDistanceM ?? distanceToDestinationM,
    remainingDurationSec: progress?.remainingDurationSec ?? 0,
    units,
    instruction: describeGuidance(guidance, nextCheckpoint.name, units).instruction,
    turn: progress &&
      maneuver && { maneuver, iconName: ICON_BY_MANEUVER[maneuver], distanceM: progress.distanceToNextStepM },
  };
}

function getActionTitle(kind: AlertKind, state: TripViewState | undefined): string {
  return state?.ownAlertStatus?.kind === kind ? getStatusTitle(state.ownAlertStatus) : LABEL_BY_ALERT_KIND[kind];
}

/** An unacknowledged SOS, or else the offer to skip a checkpoint that no road reaches. */
function selectPrompt(viewModel: TripViewModel): { id: string; alert: HeadUnitAlert } | undefined {
  const { incomingAlerts, nextCheckpoint, isCheckpointUnreachable } = viewModel.store.getState();
  const sos = incomingAlerts.findLast(({ isAcknowledged }) => !isAcknowledged);
  if (sos) {
    const primaryAction = { title: 'Acknowledge', onPress: () => void viewModel.acknowledgeAlert(sos) };
    const message = joinMetadata(sos.planTitle, EMERGENCY_SERVICES_NOTICE);
    return { id: sos.id, alert: { title: getSosTitle(sos), message, primaryAction } };
  }
  if (!nextCheckpoint || !isCheckpointUnreachable) return undefined;
  const alert = {
    title: `The road ends near ${nextCheckpoint.name}`,
    message: 'Skip this checkpoint to go on.',
    primaryAction: { title: 'Skip', onPress: () => void viewModel.skipCheckpoint(nextCheckpoint) },
    secondaryAction: { title: 'Not now', onPress: () => undefined },
  };
  return { id: nextCheckpoint.id, alert };
}

/** Presents the user's current trip on CarPlay or Android Auto, whether or not the phone shows the app. */
export class HeadUnitPresenter {
  /** The view model that the map surface draws. */
  readonly store = createStore<{ viewModel?: TripViewModel }>(() => ({}));
  private display?: HeadUnitDisplay;
  private actionTitles?: string;
  private shownPrompt?: { id: string; dismissAlert(): void };
  private accountStopHandlers: (() => void)[] = [];
  private planStopHandlers: (() => void)[] = [];

  constructor(private readonly session: SessionController) {}

  /** Returns a function that stops presenting. */
  start(display: HeadUnitDisplay): () => void {
    this.display = display;
    this.followAccount(this.session.store.getState().account);
    const unsubscribe = this.session.store.subscribe(({ account }, previousState) => {
      if (account !== previousState.account) this.followAccount(account);
    });
    return () => {
      unsubscribe();
      this.display = this.actionTitles = this.shownPrompt = undefined;
      this.followAccount(undefined);
    };
  }

  private followAccount(account: Account | undefined): void {
    for (const stopHandler of this.accountStopHandlers.splice(0)) stopHandler();
    this.followPlan(account, account && selectPlanId(account));
    if (!account) return;
    this.accountStopHandlers = [account.getModule(planModule), account.getModule(participationModule)].map(
      ({ store }) =>
        store.subscribe(() => {
          const planId = selectPlanId(account);
          if (planId !== this.store.getState().viewModel?.planId) this.followPlan(account, planId);
        }),
    );
  }

  private followPlan(account: Account | undefined, planId: string | undefined): void {
    for (const stopHandler of this.planStopHandlers.splice(0)) stopHandler();
    const viewModel = account && planId ? new TripViewModel(account, planId, 'drive') : undefined;
    this.store.setState({ viewModel });
    if (viewModel)
      this.planStopHandlers = [viewModel.startGuidance(), viewModel.store.subscribe(() => this.updateDisplay())];
    this.updateDisplay();
  }

  private updateDisplay(): void {
    const { display } = this;
    if (!display) return;
    const { viewModel } = this.store.getState();
    const state = viewModel?.store.getState();
    const units = this.session.store.getState().account?.preferences.store.getState().units;

    const actions: [HeadUnitAction, HeadUnitAction] = [
      { title: getActionTitle('sos', state), onPress: () => this.confirmSos() },
      { title: getActionTitle('safe', state), onPress: () => this.sendAlert('safe') },
    ];
    const actionTitles = actions.map(({ title }) => title).join();
    if (actionTitles !== this.actionTitles) display.setActions(actions);
    this.actionTitles = actionTitles;

    display.setGuidance(state && units && buildGuidance(state, units));

    const prompt = viewModel && selectPrompt(viewModel);
    if (prompt?.id === this.shownPrompt?.id) return;
    this.shownPrompt?.dismissAlert();
    this.shownPrompt = prompt && { id: prompt.id, dismissAlert: display.showAlert(prompt.alert) };
  }

  /** A head unit has no hold gesture, so a second tap confirms. */
  private confirmSos(): void {
    if (!this.store.getState().viewModel) return this.showFailure(NO_TRIP_MESSAGE);
    this.display?.showAlert({
      title: 'Send SOS to your group?',
      message: `${EMERGENCY_SERVICES_NOTICE} ${DELIVERY_NOTICE}`,
      primaryAction: { title: 'Send SOS', onPress: () => this.sendAlert('sos') },
      secondaryAction: { title: 'Cancel', onPress: () => undefined },
    });
  }

  private sendAlert(kind: AlertKind): void {
    const { viewModel } = this.store.getState();
    if (!viewModel) return this.showFailure(NO_TRIP_MESSAGE);
    viewModel.sendAlert(kind).catch(() => this.showFailure("Your phone couldn't store the alert. Try again."));
  }

  private showFailure(message: string): void {
    this.display?.showAlert({ title: 'Not sent', message, primaryAction: { title: 'OK', onPress: () => undefined } });
  }
}
