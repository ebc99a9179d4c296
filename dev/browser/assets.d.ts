/** In a browser, Metro resolves these imports to the asset's URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
