export {useDelayedFlag} from './useDelayedFlag';
