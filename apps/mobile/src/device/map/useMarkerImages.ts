import { Image, type ImageRef } from 'expo-image';
import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { MARKER_SIZE } from '~/shared/map';
import activeImage from '../../../assets/markers/active.png';
import closedTempImage from '../../../assets/markers/closed_temp.png';
import outOfServiceImage from '../../../assets/markers/out_of_service.png';
import unknownImage from '../../../assets/markers/unknown.png';
import cluster2Image from '../../../assets/markers/cluster_2.png';
import cluster3Image from '../../../assets/markers/cluster_3.png';
import cluster4Image from '../../../assets/markers/cluster_4.png';
import cluster5Image from '../../../assets/markers/cluster_5.png';
import cluster6Image from '../../../assets/markers/cluster_6.png';
import cluster7Image from '../../../assets/markers/cluster_7.png';
import cluster8Image from '../../../assets/markers/cluster_8.png';
import cluster9Image from '../../../assets/markers/cluster_9.png';
import cluster10Image from '../../../assets/markers/cluster_10.png';
import cluster25Image from '../../../assets/markers/cluster_25.png';
import cluster50Image from '../../../assets/markers/cluster_50.png';
import cluster100Image from '../../../assets/markers/cluster_100.png';

/** By status or cluster label. `npm run icons` renders these files. */
const MARKER_ASSETS = {
  active: activeImage,
  closed_temp: closedTempImage,
  out_of_service: outOfServiceImage,
  unknown: unknownImage,
  '2': cluster2Image,
  '3': cluster3Image,
  '4': cluster4Image,
  '5': cluster5Image,
  '6': cluster6Image,
  '7': cluster7Image,
  '8': cluster8Image,
  '9': cluster9Image,
  '10+': cluster10Image,
  '25+': cluster25Image,
  '50+': cluster50Image,
  '100+': cluster100Image,
};

async function loadMarkerImages(): Promise<Map<string, ImageRef>> {
  // Google Maps draws one bitmap pixel per screen pixel.
  const maxSize = PixelRatio.getPixelSizeForLayoutSize(MARKER_SIZE);
  const entries = Object.entries(MARKER_ASSETS).map(
    async ([key, assetId]) =>
      [key, await Image.loadAsync(assetId, { maxWidth: maxSize, maxHeight: maxSize })] as const
  );
  return new Map(await Promise.all(entries));
}

/** Returns null until every image is loaded. */
export function useMarkerImages(): Map<string, ImageRef> | null {
  const [images, setImages] = useState<Map<string, ImageRef> | null>(null);
  useEffect(() => {
    void loadMarkerImages().then(setImages);
  }, []);
  return images;
}
