import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useAppState } from '@/hooks/useAppStore';
import type { Session } from '@/rules/access/session';
import { Celebration } from '@/screens/child/Celebration';
import { Checklist } from '@/screens/child/Checklist';
import { ChildPin } from '@/screens/home/ChildPin';
import { Home } from '@/screens/home/Home';
import { ParentPin } from '@/screens/home/ParentPin';
import { Onboarding } from '@/screens/onboarding/Onboarding';
import { CoinAdjust } from '@/screens/parent/coins/CoinAdjust';
import { GoalEditor } from '@/screens/parent/coins/GoalEditor';
import { DayDetail } from '@/screens/parent/days/DayDetail';
import { DaysOff } from '@/screens/parent/daysOff/DaysOff';
import { History } from '@/screens/parent/history/History';
import { ParentPanel } from '@/screens/parent/panel/ParentPanel';
import { ChildDetail } from '@/screens/parent/profile/ChildDetail';
import { ChildEditor } from '@/screens/parent/profile/ChildEditor';
import { Review } from '@/screens/parent/review/Review';
import { Settings } from '@/screens/parent/settings/Settings';
import { AddTasks } from '@/screens/parent/tasks/AddTasks';
import { TaskEditor } from '@/screens/parent/tasks/TaskEditor';
import { colour } from '@/theme/tokens';
import type { Routes } from './routes';
import { WhileOnTop } from './WhileOnTop';

const Stack = createStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colour.canvas } };

// Without the flex, a card does not scroll on the web.
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// On each person's first screen, so that nothing of the last person's lingers in a transition.
const AT_ONCE = { animation: 'none' } as const;

// With Metro's inline requires, `getComponent` runs a screen's code only when it is first shown.
function screensFor(session: Session) {
  switch (session.role) {
    case 'nobody':
      return (
        <>
          <Stack.Screen name="Home" getComponent={() => Home} options={AT_ONCE} />
          <Stack.Screen name="ChildPin" getComponent={() => ChildPin} />
          <Stack.Screen name="ParentPin" getComponent={() => ParentPin} />
        </>
      );
    case 'child':
      return (
        <>
          <Stack.Screen
            name="Checklist"
            getComponent={() => Checklist}
            navigationKey={session.childId}
            options={AT_ONCE}
            initialParams={{ childId: session.childId }}
          />
          <Stack.Screen
            name="Celebration"
            getComponent={() => Celebration}
            options={{ ...AT_ONCE, gestureEnabled: false }}
          />
        </>
      );
    case 'parent':
      return (
        <>
          <Stack.Screen name="ParentPanel" getComponent={() => ParentPanel} options={AT_ONCE} />
          <Stack.Screen name="ChildDetail" getComponent={() => ChildDetail} />
          <Stack.Screen name="ChildEditor" getComponent={() => ChildEditor} />
          <Stack.Screen name="TaskEditor" getComponent={() => TaskEditor} />
          <Stack.Screen name="CoinAdjust" getComponent={() => CoinAdjust} />
          <Stack.Screen name="GoalEditor" getComponent={() => GoalEditor} />
          <Stack.Screen name="AddTasks" getComponent={() => AddTasks} />
          <Stack.Screen name="Day" getComponent={() => DayDetail} />
          <Stack.Screen name="History" getComponent={() => History} />
          <Stack.Screen name="DaysOff" getComponent={() => DaysOff} />
          <Stack.Screen name="Review" getComponent={() => Review} />
          <Stack.Screen name="Settings" getComponent={() => Settings} />
        </>
      );
  }
}

/**
 * Only the screens of whoever is signed in exist, so the stack drops all others when that
 * changes. With no links either, going back or reloading cannot reach anyone else's screen.
 */
export function Navigation() {
  const session = useAppState((state) => state.session);
  const isOnboarded = useAppState((state) => state.family !== null);
  return (
    <NavigationContainer key={String(isOnboarded)} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={(props) => <WhileOnTop {...props} />}>
        {isOnboarded ? (
          screensFor(session)
        ) : (
          <Stack.Screen name="Welcome" getComponent={() => Onboarding} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
