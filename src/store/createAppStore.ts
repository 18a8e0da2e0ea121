import type { Services } from '@/services/types';
import { accessActions } from './actions/access';
import { backupActions } from './actions/backup';
import { changeActions } from './actions/changes';
import { checklistActions } from './actions/checklist';
import { eraseActions } from './actions/erase';
import { launchActions } from './actions/launch';
import { profileActions } from './actions/profiles';
import { settingsActions } from './actions/settings';
import { createEngine } from './engine';

export function createAppStore(services: Services) {
  const engine = createEngine(services);
  const launch = launchActions(engine);
  return {
    state: engine.state,
    clock: services.clock,
    settle: engine.settle,
    actions: {
      ...launch,
      ...accessActions(engine),
      ...checklistActions(engine),
      ...profileActions(engine),
      ...changeActions(engine),
      ...settingsActions(engine),
      ...eraseActions(engine, launch.load),
      ...backupActions(engine),
    },
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
