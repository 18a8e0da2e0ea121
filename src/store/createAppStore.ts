import type { Services } from '@/services/types';
import { accessActions } from './actions/access';
import { checklistActions } from './actions/checklist';
import { launchActions } from './actions/launch';
import { profileActions } from './actions/profiles';
import { routineActions } from './actions/routine';
import { settingsActions } from './actions/settings';
import { createEngine } from './engine';

export function createAppStore(services: Services) {
  const engine = createEngine(services);
  return {
    state: engine.state,
    actions: {
      ...launchActions(engine),
      ...accessActions(engine),
      ...checklistActions(engine),
      ...profileActions(engine),
      ...routineActions(engine),
      ...settingsActions(engine),
    },
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
