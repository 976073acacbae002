export type {PaperName, PaperSize} from './paper';
export {PrintProvider, usePrint} from './PrintProvider';
