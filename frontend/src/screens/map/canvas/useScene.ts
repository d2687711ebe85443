import { ANCHOR_STEP, boundsOf, type Camera, type Size } from '@pado/core/map/camera';
import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { MapTiles } from '../../../device/MapTiles';
import { useLocale } from '../../../i18n/useT';
import type { MoodMap } from '../../../services/map/moodMap';
import { useDevice } from '../../../store/useApp';
import { useTheme } from '../../../theme/Theme';
import { makeFonts } from './brushes';
import { buildScene, type Scene } from './scene';
import { useGround } from './useGround';

async function loadTypeface(files: MapTiles): Promise<SkTypeface> {
  const font = Skia.Data.fromBytes(await files.readLabelFont());
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(font);
  if (!typeface) throw new Error('The map’s font could not be read.');
  return typeface;
}

interface LoadedScene {
  scene: Scene | undefined;
  /** Set while a file of the map has failed to load. */
  retry: (() => void) | null;
}

export function useScene(moodMap: MoodMap, anchor: Camera, { width, height }: Size): LoadedScene {
  const { mapTiles } = useDevice();
  const theme = useTheme();
  const locale = useLocale();

  const bounds = useMemo(
    () => boundsOf(anchor, { width: width + 2 * ANCHOR_STEP, height: height + 2 * ANCHOR_STEP }),
    [anchor, width, height],
  );
  const ground = useGround(bounds, anchor.zoom);
  const typeface = useQuery({
    queryKey: ['mapFile', 'font'],
    queryFn: () => loadTypeface(mapTiles),
    staleTime: Infinity,
  });

  const look = useMemo(
    () =>
      typeface.data && { fonts: makeFonts(theme, typeface.data), colours: theme.colours, locale },
    [theme, typeface.data, locale],
  );
  const scene = useMemo(
    () => look && buildScene(moodMap, ground.data, anchor, bounds, look),
    [moodMap, ground.data, anchor, bounds, look],
  );

  const failed = [ground, typeface].filter(({ isError }) => isError);
  const retry = (): void => failed.forEach(({ refetch }) => void refetch());
  return { scene, retry: failed.length > 0 ? retry : null };
}
