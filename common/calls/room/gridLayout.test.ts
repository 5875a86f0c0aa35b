import { gridLayout } from './gridLayout';

test.each([
  ['two on a phone are stacked', 2, 360, 520, { columns: 1, rows: 2 }],
  ['two on a tablet are side by side', 2, 1180, 700, { columns: 2, rows: 1 }],
  ['seven on a phone take two columns', 7, 360, 520, { columns: 2, rows: 4 }],
  ['seven on a tablet take four columns', 7, 1180, 700, { columns: 4, rows: 2 }],
])('%s', (_title, tiles, width, height, layout) => {
  expect(gridLayout(tiles, width, height)).toEqual(layout);
});
