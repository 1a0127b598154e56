// The package has types for its index alone.
declare module 'country-flag-icons/string/3x2/*' {
  const svg: string;
  export = svg;
}
