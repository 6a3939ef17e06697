import type { Layer } from 'leaflet';
import {
  CenteredTextSymbolizer,
  exp,
  GeomType,
  leafletLayer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import type { TileSource } from '../../../services/mapView';
import { mapColors } from '../../../theme/mapStyle';

/** Pairs of a zoom level and a line width at that level. */
type WidthStops = [zoom: number, width: number][];

const MAIN_ROAD_KINDS = ['highway', 'major_road'];
const PARK_KINDS = ['park', 'garden', 'grass', 'forest', 'wood', 'cemetery', 'golf_course'];

function matchKinds(kinds: string[]): Filter {
  return (_zoom, { props }) => kinds.includes(String(props.kind)) && !props.is_tunnel;
}

function createLineRule(
  dataLayer: 'roads' | 'water',
  kinds: string[],
  ...widthStops: WidthStops
): PaintRule {
  return {
    dataLayer,
    filter: (zoom, feature) =>
      feature.geomType === GeomType.Line && matchKinds(kinds)(zoom, feature),
    symbolizer: new LineSymbolizer({
      color: dataLayer === 'roads' ? mapColors.road : mapColors.water,
      width: exp(1.5, widthStops),
      lineCap: 'round',
      lineJoin: 'round',
    }),
  };
}

function createRoadLabelRule(kinds: string[], minzoom: number): LabelRule {
  return {
    dataLayer: 'roads',
    minzoom,
    filter: matchKinds(kinds),
    symbolizer: new LineLabelSymbolizer({
      font: '11px Inter_500Medium, sans-serif',
      fill: mapColors.label,
      stroke: mapColors.road,
      width: 3,
      position: LineLabelPlacement.Center,
    }),
  };
}

const PAINT_RULES: PaintRule[] = [
  {
    dataLayer: 'landuse',
    filter: matchKinds(PARK_KINDS),
    symbolizer: new PolygonSymbolizer({ fill: mapColors.park }),
  },
  {
    dataLayer: 'water',
    filter: (_zoom, { geomType }) => geomType === GeomType.Polygon,
    symbolizer: new PolygonSymbolizer({ fill: mapColors.water }),
  },
  createLineRule('water', ['river', 'canal', 'stream'], [10, 0.5], [19, 10]),
  {
    dataLayer: 'buildings',
    minzoom: 16,
    symbolizer: new PolygonSymbolizer({ fill: mapColors.building }),
  },
  { ...createLineRule('roads', ['path', 'other'], [16, 0.75], [19, 4]), minzoom: 16 },
  createLineRule('roads', ['minor_road'], [12, 0.75], [15, 2.5], [19, 18]),
  createLineRule('roads', MAIN_ROAD_KINDS, [7, 0.75], [15, 6], [19, 28]),
];

const LABEL_RULES: LabelRule[] = [
  {
    dataLayer: 'places',
    maxzoom: 14,
    filter: matchKinds(['country', 'locality']),
    symbolizer: new CenteredTextSymbolizer({
      font: '12px Inter_600SemiBold, sans-serif',
      fill: mapColors.label,
      stroke: mapColors.land,
      width: 2,
    }),
  },
  createRoadLabelRule(MAIN_ROAD_KINDS, 14),
  createRoadLabelRule(['minor_road'], 16),
  createRoadLabelRule(['path', 'other'], 18),
];

export function createStreetLayer(source: Pick<TileSource, 'urlTemplate' | 'maxZoom'>): Layer {
  // The package extends Leaflet's GridLayer through the global `L`, so its type does not say so.
  return leafletLayer({
    url: source.urlTemplate,
    maxDataZoom: source.maxZoom,
    paintRules: PAINT_RULES,
    labelRules: LABEL_RULES,
    backgroundColor: mapColors.land,
  }) as unknown as Layer;
}
