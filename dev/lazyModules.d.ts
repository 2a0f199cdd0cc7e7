declare module 'virtual:lazy-modules' {
  const loaders: readonly (() => Promise<unknown>)[];
  export default loaders;
}
