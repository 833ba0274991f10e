// Metro turns the import of an asset into its module id.
declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}
