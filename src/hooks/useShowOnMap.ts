import { CommonActions, useNavigation } from '@react-navigation/native';

/** Opens the Map tab on one vessel, by her id, or on one port, by its locode. */
export function useShowOnMap(): (subject: { vessel: string } | { port: string }) => void {
  const navigation = useNavigation();
  return params =>
    navigation.dispatch(CommonActions.navigate('MapTab', { screen: 'Map', params, pop: true }));
}
