/** Metro resolves an imported image to the id of its asset. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
