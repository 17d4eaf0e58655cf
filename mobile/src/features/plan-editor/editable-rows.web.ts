import { lazy } from 'react';

import { StaticRows } from './static-rows';

/** Keeps the drag library out of the entry bundle. If it fails to load, each row's menu can still reorder. */
export const EditableRows = lazy(() => import('./sortable-rows').catch(() => ({ default: StaticRows })));
