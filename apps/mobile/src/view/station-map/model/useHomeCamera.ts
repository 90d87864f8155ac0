import { useMemo } from 'react';
import { nearestMunicipalityStore, useMunicipality } from '~/entity/municipality';
import { useLocationStore } from '~/shared/location';
import type { MapCamera } from '~/shared/map';

const COUNTRY_CAMERA = { lat: 8.5, lng: -66.6, zoom: 5 };
const TOWN_ZOOM = 13;

/** Centres on the user in their own municipality, and otherwise on its town or on the country. */
export function useHomeCamera(municipalityCode: string | null): MapCamera {
  const municipality = useMunicipality(municipalityCode);
  const hasPosition = useLocationStore((state) => state.position !== null);
  const isUserInside = nearestMunicipalityStore.useValue() === municipalityCode && hasPosition;

  return useMemo(() => {
    // The position is read once, so that a later fix does not undo the user's panning.
    const center = isUserInside ? useLocationStore.getState().position : municipality;
    return center && municipalityCode
      ? { lat: center.lat, lng: center.lng, zoom: TOWN_ZOOM }
      : COUNTRY_CAMERA;
  }, [isUserInside, municipality, municipalityCode]);
}
