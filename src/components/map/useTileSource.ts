import { useGetMapInfoQuery } from '../../redux/mapQueries';
import { useStoreState } from '../../redux/storeHooks';
import type { TileSource } from '../../services/mapView';

/**
 * Returns the server's street tiles, or null if it has none or is unreachable. An adapter does not
 * retry a failed tile, so the change from null on reconnecting is what loads the streets again.
 */
export function useTileSource(): TileSource | null {
  const serverUrl = useStoreState((state) => state.session.current?.serverUrl);
  const isOffline = useStoreState((state) => state.sync.status.obstacle === 'offline');
  const tiles = useGetMapInfoQuery(undefined, { skip: isOffline }).currentData?.tiles;
  if (!serverUrl || !tiles) return null;
  const { maxZoom, attribution } = tiles;
  return { urlTemplate: `${serverUrl}/map/tiles/{z}/{x}/{y}`, maxZoom, attribution };
}
