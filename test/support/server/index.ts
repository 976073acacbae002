export * from './accounts';
export * from './FakeClock';
export * from './FakeMailer';
export * from './httpClient';
export * from './startTestServer';
export * from './testDatabase';
export * from './waitUntil';
