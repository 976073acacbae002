export * from './createDocumentRecorder';
export * from './seedGeneratedMonth';
export * from './seedWorkedMonth';
export * from './readBooks';
