import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { dayAt } from '@workshop/core/time/calendar';
import { dayInWords } from '@workshop/core/report/words';
import { Animated, RefreshControl, ScrollView } from 'react-native';
import { Badge, BottomBar, Button, Card, Icon, Loaded, Notice, Row, Screen, Text } from '../components';
import { clockMachine } from '../features/clock/clockMachine';
import { useSpeechRecorder } from '../services/audio/microphone';
import { openSession } from '../services/account/session';
import { Navigator } from '../app/navigation/navigator';

/** What the first screen is slowest to load. A module is run when it is first named. */
const slowest: (() => unknown)[] = [
  () => [Navigator, NavigationContainer],
  () => [Animated, ScrollView, RefreshControl],
  () => [openSession, QueryClient, useQuery, clockMachine],
  () => [Badge, BottomBar, Button, Card, Icon, Loaded, Notice, Row, Screen, Text],
  () => [dayAt(Date.now(), 'UTC'), dayInWords, useSpeechRecorder],
];

/** Uses the wait for the phone's database. It pauses between steps, so that the database's answers are not held up. */
export function loadAhead([load, ...others] = slowest) {
  load?.();
  if (others.length > 0) setTimeout(() => loadAhead(others));
}
