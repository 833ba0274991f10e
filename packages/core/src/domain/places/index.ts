export * from './listing';
export * from './phone-numbers';
export * from './place';
export * from './place-attributes';
export * from './place-categories';
export * from './sight';
