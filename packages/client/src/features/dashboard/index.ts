export {useDashboard} from './useDashboard';
export {
  useDashboardView,
  type DashboardFigure,
  type HourlyPoint,
} from './useDashboardView';
