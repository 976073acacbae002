export {createEmail, createTestStore} from '../server/accounts';
export * from './startPhone';
export * from './userActions';
