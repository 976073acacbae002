export * from './launchChromium';
export * from './pageActions';
export * from './setUpWebApp';
export * from './startWebApp';
export * from './tableActions';
