import type { ReactNode } from 'react';

import { AppProviders, type AppRuntime } from '@/app-runtime';
import { HeadUnitPresenter } from '@/features/vehicle/head-unit-presenter';
import { HeadUnitSurface } from '@/features/vehicle/head-unit-surface';
import type { HeadUnitSurfaceProps } from '@/platform/head-unit/types';

/** The head unit's map is a second React root, which shares `runtime` with the app. */
export function registerHeadUnit(runtime: AppRuntime): void {
  const presenter = new HeadUnitPresenter(runtime.session);

  function HeadUnitRoot({ insets }: HeadUnitSurfaceProps): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <HeadUnitSurface presenter={presenter} insets={insets} />
      </AppProviders>
    );
  }
  runtime.services.headUnit?.registerPresenter(HeadUnitRoot, (display) => presenter.start(display));
}
