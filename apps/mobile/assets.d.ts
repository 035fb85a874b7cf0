/** On the web, Metro turns an imported asset into the address from which it is served. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
