declare module 'iso-3166-2' {
  const iso: {
    /** Two-letter country codes by three-letter code. */
    codes: Record<string, string>;
    data: Record<string, { sub: Record<string, { name: string }> }>;
  };
  export default iso;
}
