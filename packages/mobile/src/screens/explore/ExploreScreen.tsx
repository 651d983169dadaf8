// The Explore tab: Around Me, Ahead of Me and Points of Interest.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Segments } from '../../components/Segments';
import { getExploreAccess, hasAccessEndPassed } from '../../explore/access';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { AutoAnnouncePanel } from './AutoAnnouncePanel';
import { CategoryList } from './CategoryList';
import { NearbyListFrame } from './NearbyListFrame';

const SEGMENTS = [
  {
    value: 'around',
    label: 'Around Me',
    hint: 'Shows nearby places by category',
  },
  {
    value: 'ahead',
    label: 'Ahead of Me',
    hint: 'Shows places in the direction that you face',
  },
  {
    value: 'passing',
    label: 'Points of Interest',
    hint: 'Hear places as you pass them',
  },
] as const;

export function ExploreScreen(): ReactElement {
  const { account, devices, stores } = useRuntime();
  const access = useAppStore('account', getExploreAccess);
  const [segment, setSegment] =
    useState<(typeof SEGMENTS)[number]['value']>('around');
  const isActive = access === 'active';
  // The cached entitlement may have ended, or been extended from another phone.
  useFocusEffect(
    useCallback(() => {
      if (
        hasAccessEndPassed(stores.account.getState(), devices.clock.getTimeMs())
      )
        void account.refreshProfile();
    }, [account, devices, stores])
  );

  return (
    <NearbyListFrame
      title="Explore"
      scope={segment === 'ahead' ? 'ahead' : null}
    >
      {(isActive || access === 'expired') && (
        <Segments segments={SEGMENTS} value={segment} onChange={setSegment} />
      )}
      {isActive && segment === 'around' && <CategoryList />}
      {isActive && segment === 'passing' && <AutoAnnouncePanel />}
    </NearbyListFrame>
  );
}
