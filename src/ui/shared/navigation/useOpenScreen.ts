import { StackActions, useNavigation } from '@react-navigation/native';

import type { StackRoutes } from './routes';

type RecordRoute = 'Match' | 'Game' | 'League' | 'Team' | 'Player' | 'NewsDetail';

/** Pushes a record's screen. `navigate` would replace the parameters of an open screen of the same kind. */
export function useOpenScreen(): <Name extends RecordRoute>(name: Name, params: StackRoutes[Name]) => void {
  const navigation = useNavigation();
  return (name, params) => navigation.dispatch(StackActions.push(name, params));
}
