export * from './read-xml-elements';
export * from './xml-element';
