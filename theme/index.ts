export * from './colourTokens';
export * from './dimensions';
export * from './textStyles';
