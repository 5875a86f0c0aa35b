export const BRAND = 'Farline';
