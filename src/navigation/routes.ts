import type { StackScreenProps } from '@react-navigation/stack';

export type Routes = {
  Welcome: undefined;
  Home: undefined;
  ChildPin: { childId: string };
  ParentPin: undefined;
  Checklist: { childId: string };
  Celebration: { childId: string; date: string };
  ParentPanel: undefined;
  ChildDetail: { childId: string };
  ChildEditor: { childId: string };
  TaskEditor: { childId: string; taskId: string };
  CoinAdjust: { childId: string };
  GoalEditor: { childId: string };
  AddTasks: { childId: string; source: 'common' | 'sibling' };
  Day: { childId: string; date: string };
  History: { childId: string };
  DaysOff: { childId?: string };
  Review: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
