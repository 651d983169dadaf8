// Around Me's places of one category, nearest first.
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/screenParams';
import { CATEGORY_DETAILS } from './categories';
import { NearbyListFrame } from './NearbyListFrame';

export function CategoryPlacesScreen({
  route,
}: ScreenProps<'CategoryPlaces'>): ReactElement {
  const { category } = route.params;
  return (
    <NearbyListFrame
      title={CATEGORY_DETAILS[category].label}
      hasBack
      scope={category}
    />
  );
}
