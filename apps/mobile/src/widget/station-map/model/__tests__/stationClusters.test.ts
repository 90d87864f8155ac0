import { createStationIndex, listVisibleClusters } from '../stationClusters';

it('clusters more than 200 visible stations even at the highest zoom', () => {
  const stations = Array.from({ length: 300 }, (_, index) => ({
    id: String(index),
    lat: 10,
    lng: -66,
  }));

  const clusters = listVisibleClusters(
    createStationIndex(stations),
    { lat: 10, lng: -66, zoom: 19 },
    { width: 390, height: 600 }
  );

  expect(clusters).toMatchObject([{ stationCount: 300 }]);
});
