import { OnDemand } from '@tamnat/mobile/src/components/OnDemand';

const importGoogleMap = () => import('./GoogleMap');

/** @param {{ apiKey: string, mapId: string }} settings */
export function createMapView(settings) {
  return function MapView(props) {
    return (
      <OnDemand name="GoogleMap" importModule={importGoogleMap}>
        {({ GoogleMap }) => <GoogleMap {...settings} {...props} />}
      </OnDemand>
    );
  };
}
