/** In the web build, Metro resolves an asset to its URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
