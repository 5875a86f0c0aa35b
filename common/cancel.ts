/** What every subscription returns. */
export type Cancel = () => void;
