import { bounds, GridLayer, type Coords, type Point } from 'leaflet';
import { colors, fonts } from '@/constants/theme';
import { placeStreetNames, type StreetName } from './street-names';
import { STREET_KINDS, type Street } from './streets';

const TILE = 256;
const GRID_STEP = 32;
/** Half of the longest name that is drawn whole across the edge of a tile. */
const NAME_REACH = 160;

type Pen = CanvasRenderingContext2D;

function drawGrid(pen: Pen): void {
  pen.fillStyle = colors['land-line'];
  for (let offset = 0; offset < TILE; offset += GRID_STEP) {
    pen.globalAlpha = offset % (GRID_STEP * 4) === 0 ? 0.7 : 0.3;
    pen.fillRect(offset, 0, 1, TILE);
    pen.fillRect(0, offset, TILE, 1);
  }
  pen.globalAlpha = 1;
}

function drawStreets(pen: Pen, streets: Street[], origin: Point, zoom: number): void {
  const scale = 2 ** zoom;
  const roads = STREET_KINDS.filter(({ fromZoom }) => zoom >= fromZoom).map((kind) => {
    const path = new Path2D();
    for (const { points } of streets.filter((street) => street.kind === kind)) {
      points.forEach(({ x, y }, index) =>
        path[index ? 'lineTo' : 'moveTo'](x * scale - origin.x, y * scale - origin.y),
      );
    }
    return { path, main: kind.main, width: kind.width * 1.5 ** (zoom - 16) };
  });
  // All edges go under all surfaces, so that streets join where they cross.
  for (const { path, main, width } of roads) {
    Object.assign(pen, { strokeStyle: colors[main ? 'main-road-edge' : 'land-line'], lineWidth: width + 1.5 });
    pen.stroke(path);
  }
  for (const { path, main, width } of roads) {
    Object.assign(pen, { strokeStyle: colors[main ? 'main-road' : 'white'], lineWidth: width });
    pen.stroke(path);
  }
}

function drawNames(pen: Pen, names: StreetName[], origin: Point): void {
  Object.assign(pen, { font: `11px ${fonts.semibold},sans-serif`, textAlign: 'center', textBaseline: 'middle' });
  Object.assign(pen, { fillStyle: colors.muted, strokeStyle: colors.white, lineWidth: 3 });
  const reach = bounds(origin.subtract([NAME_REACH, NAME_REACH]), origin.add([TILE + NAME_REACH, TILE + NAME_REACH]));
  for (const { text, at, angle } of names.filter((name) => reach.contains(name.at))) {
    pen.save();
    pen.translate(at.x - origin.x, at.y - origin.y);
    pen.rotate(angle);
    pen.strokeText(text, 0, 0);
    pen.fillText(text, 0, 0);
    pen.restore();
  }
}

/** The ground, painted in canvas tiles: the owner's streets where there are any, and a plain grid elsewhere. */
export class GroundLayer extends GridLayer {
  private readonly namesByZoom = new Map<number, StreetName[]>();

  constructor(private readonly streets: Street[]) {
    super({ tileSize: TILE, updateWhenIdle: false, zIndex: 0 });
  }

  protected override createTile(coords: Coords): HTMLElement {
    const tile = document.createElement('canvas');
    tile.width = tile.height = TILE * Math.ceil(devicePixelRatio);
    const pen = tile.getContext('2d') as Pen;
    pen.scale(tile.width / TILE, tile.width / TILE);
    Object.assign(pen, { lineCap: 'round', lineJoin: 'round' });

    const { z: zoom } = coords;
    const origin = coords.multiplyBy(TILE);
    const area = bounds(origin.divideBy(2 ** zoom), origin.add([TILE, TILE]).divideBy(2 ** zoom)).pad(0.1);
    const nearby = this.streets.filter(({ box }) => box.intersects(area));
    if (nearby.length === 0) drawGrid(pen);
    drawStreets(pen, nearby, origin, zoom);

    const names = this.namesByZoom.get(zoom) ?? placeStreetNames(this.streets, zoom);
    this.namesByZoom.set(zoom, names);
    drawNames(pen, names, origin);
    return tile;
  }
}
