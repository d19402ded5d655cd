/** babel-plugin-inline-import replaces the import with the file's text. */
declare module "*.sql" {
  const source: string;
  export default source;
}
