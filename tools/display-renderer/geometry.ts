export type Point = [x: number, y: number];
export type Polygon = Point[];
export type Box = { left: number; top: number; right: number; bottom: number };
export type Size = { width: number; height: number };

/** Maps panel coordinates, in digit heights, to frame pixels. */
export type Projection = (point: Point) => Point;

const STEPS_PER_CORNER = 3;

export function calculateBounds(points: Point[]): Box {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function createRectangle({ left, top, right, bottom }: Box): Polygon {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function createRoundedRectangle(box: Box, radius: number): Polygon {
  return createRectangle(expandBox(box, -radius)).flatMap(([centerX, centerY], cornerIndex) =>
    Array.from({ length: STEPS_PER_CORNER + 1 }, (_, stepIndex): Point => {
      const angle = Math.PI + (Math.PI / 2) * (cornerIndex + stepIndex / STEPS_PER_CORNER);
      return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
    }),
  );
}

/** Scales `polygon` about the origin, then translates it. */
export function transformPolygon(polygon: Polygon, [offsetX, offsetY]: Point, scale = 1): Polygon {
  return polygon.map(([x, y]) => [offsetX + x * scale, offsetY + y * scale]);
}
