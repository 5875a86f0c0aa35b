const HANDSET =
  'M4.5 3.5h3.3l1.9 5.2-1.8 1.7a12 12 0 0 0 5.7 5.7l1.7-1.8 5.2 1.9v3.3a2 2 0 0 1-2 2C9 21.5 2.5 15 2.5 5.5a2 2 0 0 1 2-2z';
const LINE = 'M14 10l6-6';
const FAR_END = 'M20 2.8a1.2 1.2 0 1 0 0 2.4 1.2 1.2 0 0 0 0-2.4z';

/** A handset with a line to somewhere far. An outline on the icons' grid, stroked like them. */
export const logoPath = HANDSET + LINE + FAR_END;
