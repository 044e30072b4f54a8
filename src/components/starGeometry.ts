// Two overlapping squares meet at this fraction of the distance to their corners.
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Returns the SVG path of an eight-pointed star whose tips are `radius` from (`center`, `center`). */
export function buildStarPath(center: number, radius: number): string {
  const vertices = Array.from({ length: 16 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const angle = (index * Math.PI) / 8;
    const x = center + distance * Math.sin(angle);
    const y = center - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
