/** Faces fill a tile best when it is about square. */
const IDEAL_ASPECT = 1.1;

/** The columns and rows that give each of `tiles` the most room in an area. */
export function gridLayout(tiles: number, width: number, height: number) {
  const layouts = Array.from({ length: Math.max(1, tiles) }, (_, index) => {
    const columns = index + 1;
    const rows = Math.max(1, Math.ceil(tiles / columns));

    return { columns, rows, size: Math.min(width / columns / IDEAL_ASPECT, height / rows) };
  });
  const { columns, rows } = layouts.reduce((best, next) => (next.size > best.size ? next : best));

  return { columns, rows };
}
