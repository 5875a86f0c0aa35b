const NEAR_END = 'M4.5 16.5a2 2 0 1 0 0 4 2 2 0 0 0 0-4z';
const FAR_END = 'M19.5 3.5a2 2 0 1 0 0 4 2 2 0 0 0 0-4z';
const LINE = 'M4.5 16.5C4.5 9 9.5 5.5 17.5 5.5M6 12h7';

/** Two ends of a long line, which draws an F. An outline on the icons' grid, stroked like them. */
export const logoPath = NEAR_END + FAR_END + LINE;
