// The home screen: search, My Location and the last three destinations.
import { getAddressDetail } from '@noonward/shared';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { LocationBanner } from '../../components/LocationBanner';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStore } from '../../hooks/useAppStore';
import { useForegroundSensors } from '../../hooks/useForegroundSensors';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/screenParams';
import { MyLocationButton } from './MyLocationButton';
import { SearchForm } from './SearchForm';
import { WalkCard } from './WalkCard';

export function NavigateScreen({
  navigation,
}: ScreenProps<'Navigate'>): ReactElement {
  const { settings } = useRuntime();
  const recentPlaces = useAppStore('places', state => state.recentPlaces);
  const isSafetyNoticeDismissed = useAppStore(
    'settings',
    state => state.isSafetyNoticeDismissed
  );
  // A first fix can take ten seconds; My Location must answer within three.
  useForegroundSensors();

  return (
    <ScreenFrame title="Where to?">
      <WalkCard />
      <LocationBanner />
      <SearchForm onSearch={search => navigation.navigate('Results', search)} />
      <MyLocationButton />
      {recentPlaces.length > 0 && (
        <Card title="Recent">
          {recentPlaces.map(place => (
            <Row
              key={place.providerId}
              icon={History}
              title={place.name}
              detail={getAddressDetail(place)}
              hint="Opens the route preview"
              onPress={() => navigation.navigate('RoutePreview', { place })}
            />
          ))}
        </Card>
      )}
      {!isSafetyNoticeDismissed && (
        <Notice
          icon={Info}
          text="Noonward complements your cane or guide dog. It cannot see traffic or tell you when to cross."
          action={{
            label: 'Dismiss',
            hint: 'Hides this note for good',
            onPress: settings.dismissSafetyNotice,
          }}
        />
      )}
    </ScreenFrame>
  );
}
