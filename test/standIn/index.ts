export * from './StandInServer';
