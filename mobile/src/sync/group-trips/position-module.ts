import { isGroupTripRetained, type Position, type PositionList } from '@waypact/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Account, CACHE_KEY_PREFIX } from '../account';
import { planModule } from '../plans/plan-module';

interface PositionState {
  positionsByPlanId: Record<string, Position[]>;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

const STORAGE_KEY = `${CACHE_KEY_PREFIX}positions`;
/** A large group reports several times a second; the delay merges those writes. */
const SAVE_DELAY_MS = 5000;
const MAINTENANCE_INTERVAL_MS = 30_000;

/** Holds the members' last positions, which are also there after a cold start without a network. */
export async function positionModule(account: Account): Promise<StoreApi<PositionState>> {
  const { api, connection, storage } = account;
  const plans = account.getModule(planModule);
  const storedState = await storage.getValue<PositionState>(STORAGE_KEY);
  const store = createStore<PositionState>(() => storedState ?? { positionsByPlanId: {}, clockOffsetMs: 0 });
  /** The plans whose positions were requested on the current connection. Events keep those current. */
  const fetchedPlanIds = new Set<string>();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function isRetained(planId: string): boolean {
    const plan = plans.store.getState().plans[planId];
    return plan !== undefined && isGroupTripRetained(plan, Date.now() + store.getState().clockOffsetMs);
  }

  function getPositions(planId: string): Position[] {
    return store.getState().positionsByPlanId[planId] ?? [];
  }

  function saveState(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    return storage.writeValues({ [STORAGE_KEY]: store.getState() });
  }

  function setPositions(planId: string, positions: Position[]): void {
    if (!isRetained(planId)) return;
    const hasSameMembers = positions.length === getPositions(planId).length;
    store.setState(({ positionsByPlanId }) => ({ positionsByPlanId: { ...positionsByPlanId, [planId]: positions } }));
    if (hasSameMembers) saveTimer ??= setTimeout(saveState, SAVE_DELAY_MS);
    else void saveState();
  }

  /** Replaces the member's position with `replacements`, unless the held one is newer than `change`. */
  function applyChange(planId: string, change: Pick<Position, 'userId' | 'updatedAt'>, replacements: Position[]): void {
    const positions = getPositions(planId);
    if (positions.some(({ userId, updatedAt }) => userId === change.userId && updatedAt > change.updatedAt)) return;
    setPositions(planId, [...positions.filter(({ userId }) => userId !== change.userId), ...replacements]);
  }

  /** Calls `listener` with a function that applies the event. Returns a function that removes it. */
  function addChangeListener(listener: (applyEvent: () => void) => void): () => void {
    const removers = [
      connection.addEventListener('position:update', ({ planId, ...position }) =>
        listener(() => applyChange(planId, position, [position])),
      ),
      connection.addEventListener('position:removed', (removal) =>
        listener(() => applyChange(removal.planId, removal, [])),
      ),
    ];
    return () => removers.forEach((removeListener) => removeListener());
  }

  async function fetchPositions(planId: string): Promise<void> {
    fetchedPlanIds.add(planId);
    // Events that arrive during the request may be newer than its response, so they are applied again after it.
    const concurrentEvents: (() => void)[] = [];
    const removeListener = addChangeListener((applyEvent) => concurrentEvents.push(applyEvent));
    const response = await api.get<PositionList>(`/plans/${planId}/positions`).catch(() => undefined);
    removeListener();
    if (!response) return void fetchedPlanIds.delete(planId);
    store.setState({ clockOffsetMs: Date.parse(response.data.serverTime) - Date.now() });
    setPositions(planId, response.data.items);
    for (const applyEvent of concurrentEvents) applyEvent();
  }

  function synchronizePlans(): void {
    const entries = Object.entries(store.getState().positionsByPlanId);
    const retainedEntries = entries.filter(([planId]) => isRetained(planId));
    if (retainedEntries.length < entries.length) {
      store.setState({ positionsByPlanId: Object.fromEntries(retainedEntries) });
      void saveState();
    }
    if (connection.store.getState().status !== 'online') return fetchedPlanIds.clear();
    for (const planId of Object.keys(plans.store.getState().plans)) {
      if (isRetained(planId) && !fetchedPlanIds.has(planId)) void fetchPositions(planId);
    }
  }

  addChangeListener((applyEvent) => applyEvent());
  plans.addRemovalListener((planId) => fetchedPlanIds.delete(planId));
  plans.store.subscribe(synchronizePlans);
  connection.store.subscribe(synchronizePlans);
  const maintenanceTimer = setInterval(synchronizePlans, MAINTENANCE_INTERVAL_MS);
  account.addCloseHandler(() => {
    clearInterval(maintenanceTimer);
    return saveTimer && saveState();
  });
  synchronizePlans();
  return store;
}
