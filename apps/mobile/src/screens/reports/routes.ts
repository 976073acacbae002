import type {ReportName} from '@counterfoil/domain/reports';
import type {ScreenComponents} from '../../navigation';
import {ReportScreen} from './ReportScreen';
import {ReportsScreen} from './ReportsScreen';

export type ReportsParams = {
  Reports: undefined;
  Report: {name: ReportName};
};

export const reportsScreens: ScreenComponents<ReportsParams> = {
  Reports: ReportsScreen,
  Report: ReportScreen,
};
