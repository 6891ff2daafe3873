import type { RouteMapProps } from '../../src/platform/map';
import { getMapPalette } from '../../src/platform/routeMap/palette';
import type { Projection, Size } from '../../src/platform/routeMap/projection';
import { SchematicMap } from '../../src/platform/routeMap/SchematicMap';

const SMALLEST_BLOCK_DEG = 0.00125;
const MINIMUM_BLOCK_POINTS = 22;
const BLOCKS_PER_ARTERIAL = 4;
const PARK_RATIO = 0.035;
const POND_RATIO = 0.006;

/** Doubles the block size until a block is wide enough to see at this zoom. */
function getBlockSizeDeg({ pointsPerDegreeLat }: Projection): number {
  const ratio =
    MINIMUM_BLOCK_POINTS / (SMALLEST_BLOCK_DEG * pointsPerDegreeLat);
  return SMALLEST_BLOCK_DEG * 2 ** Math.max(0, Math.ceil(Math.log2(ratio)));
}

/** Lists the multiples of `step` that cover `start` to `end`, as indexes. */
function listIndexes(start: number, end: number, step: number): number[] {
  const firstIndex = Math.floor(start / step) - 1;
  const length = Math.ceil(end / step) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}

/** Returns a repeatable number from 0 to 1, so that blocks keep their look. */
function hashBlock(row: number, column: number): number {
  return Math.abs(Math.sin(row * 127.1 + column * 311.7) * 43758.5453) % 1;
}

function getStreetWidth(index: number): number {
  return index % BLOCKS_PER_ARTERIAL === 0 ? 6 : 2.5;
}

interface StreetGridProps {
  projection: Projection;
  size: Size;
  isDark: boolean;
}

function StreetGrid({ projection, size, isDark }: StreetGridProps) {
  const palette = getMapPalette(isDark);
  const blockDeg = getBlockSizeDeg(projection);
  const northWest = projection.unproject({ x: 0, y: 0 });
  const southEast = projection.unproject({ x: size.width, y: size.height });
  const rows = listIndexes(southEast.lat, northWest.lat, blockDeg);
  const columns = listIndexes(northWest.lng, southEast.lng, blockDeg);
  const getX = (column: number) =>
    projection.project({ lat: 0, lng: column * blockDeg }).x;
  const getY = (row: number) =>
    projection.project({ lat: row * blockDeg, lng: 0 }).y;
  const parks = rows
    .flatMap(row => columns.map(column => ({ row, column })))
    .filter(({ row, column }) => hashBlock(row, column) < PARK_RATIO);

  return (
    <svg width={size.width} height={size.height} aria-hidden>
      {parks.map(({ row, column }) => (
        <rect
          key={`${row}:${column}`}
          x={getX(column)}
          y={getY(row + 1)}
          width={getX(2) - getX(0)}
          height={getY(0) - getY(1)}
          fill={
            hashBlock(row, column) < POND_RATIO ? palette.water : palette.park
          }
        />
      ))}
      <g stroke={palette.road}>
        {rows.map(row => (
          <path
            key={row}
            d={`M0 ${getY(row)}H${size.width}`}
            strokeWidth={getStreetWidth(row)}
          />
        ))}
        {columns.map(column => (
          <path
            key={column}
            d={`M${getX(column)} 0V${size.height}`}
            strokeWidth={getStreetWidth(column)}
          />
        ))}
      </g>
    </svg>
  );
}

/** The app's tile-free map over a generated street grid. */
export function StreetGridMap(props: RouteMapProps) {
  return (
    <SchematicMap
      {...props}
      renderGround={(projection, size) => (
        <StreetGrid projection={projection} size={size} isDark={props.isDark} />
      )}
    />
  );
}
