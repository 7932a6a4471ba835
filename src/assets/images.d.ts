declare module '*.jpg' {
  /** An asset id under Metro and a URL under Vite; Image accepts both. */
  const source: number;
  export default source;
}
