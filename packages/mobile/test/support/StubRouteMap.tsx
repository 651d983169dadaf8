// A map component that draws nothing and exposes the props it was given.
import { View } from 'react-native';

export function StubRouteMap(mapProps) {
  return <View testID="route-map" mapProps={mapProps} />;
}
