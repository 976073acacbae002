export {createEmail, createTestStore} from '../server/accounts';
export * from './assertions';
export * from './startPhone';
export * from './userActions';
