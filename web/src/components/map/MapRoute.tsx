import { useMemo } from 'react';
import { decodePolyline } from '../../../../src/utils/polyline';
import { MapLine } from './layers';

/** The planned route, dotted when it is only a straight-line estimate. */
export function MapRoute({
  polyline,
  isEstimated,
}: {
  polyline: string;
  isEstimated: boolean;
}) {
  const coordinates = useMemo(() => decodePolyline(polyline), [polyline]);
  return (
    <MapLine
      kind={isEstimated ? 'estimate' : 'route'}
      coordinates={coordinates}
    />
  );
}
