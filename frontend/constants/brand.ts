export const PRODUCT_NAME = 'Prumo';

/** On a 64 × 64 grid: a dial and its hands, stroked, and the plumb bob that ends the long hand. */
export const markPaths = {
  dial: 'M18.5 46.4A22 22 0 1 1 45.5 46.4M42 19 32 27v12',
  bob: 'M28.5 38h7l4 7.5L32 61l-7.5-15.5z',
};
