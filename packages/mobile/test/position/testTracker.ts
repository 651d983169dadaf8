// A position tracker on a simulated phone.
import { createPositionTracker } from '../../src/position/positionTracker';
import { createStores } from '../../src/stores';
import { createTestPhone } from '../support/testPhone';

// Magnetic north is about 15° east of true north here.
const SEATTLE = { lat: 47.6, lon: -122.3 };

export function createTestTracker() {
  const phone = createTestPhone();
  const stores = createStores();
  const position = createPositionTracker({ devices: phone.devices, stores });
  const setLocationPermission = location =>
    stores.system.setState({ permissions: { location } });
  setLocationPermission('granted');
  return {
    ...phone,
    stores,
    position,
    setLocationPermission,
    emitFix: overrides => {
      const fix = {
        ...SEATTLE,
        accuracyM: 5,
        speedMps: 0,
        courseDeg: null,
        timeMs: phone.clock.getTimeMs(),
        ...overrides,
      };
      phone.fixes.emit(fix);
      return fix;
    },
  };
}
