// The real App at a phone's size.
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { App } from '../../App';
import { SvgRouteMap } from '../../src/components/SvgRouteMap';
import type { Simulation } from '../simulation';
import { SystemAlert } from './SystemAlert';
import { applyTextScale } from './textScale';

interface PhoneFrameProps {
  simulation: Simulation;
}

export function PhoneFrame({
  simulation: { phone, runtime },
}: PhoneFrameProps): ReactElement {
  const fontScale = useStore(phone.store, state => state.fontScale);
  const isSmallScreen = useStore(phone.store, state => state.isSmallScreen);
  const dialog = useStore(phone.store, state => state.dialog);
  useEffect(() => applyTextScale(fontScale), [fontScale]);

  return (
    <section aria-label="Phone" className="phone" data-small={isSmallScreen}>
      <App runtime={runtime} RouteMap={SvgRouteMap} />
      {dialog && <SystemAlert key={dialog.title} {...dialog} />}
    </section>
  );
}
