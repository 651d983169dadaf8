// Around Me's five categories, and the date that access runs to.
import { CATEGORIES, describeDate, describeDistance } from '@noonward/shared';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useAppStore } from '../../hooks/useAppStore';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useSettings } from '../../hooks/useSettings';
import { CATEGORY_DETAILS } from './categories';

export function CategoryList(): ReactElement {
  const navigation = useScreenNavigation();
  const { exploreRadiusM, units } = useSettings();
  const profile = useAppStore('account', state => state.profile);
  return (
    <>
      <Card title={`Within ${describeDistance(exploreRadiusM, units)}`}>
        {CATEGORIES.map(category => (
          <Row
            key={category}
            icon={CATEGORY_DETAILS[category].icon}
            title={CATEGORY_DETAILS[category].label}
            hint="Lists these places, nearest first"
            onPress={() => navigation.navigate('CategoryPlaces', { category })}
          />
        ))}
      </Card>
      {profile && (
        <AppText color="secondaryText">{`Your access runs until ${describeDate(profile.accessEndsAt)}.`}</AppText>
      )}
    </>
  );
}
