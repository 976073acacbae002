import type {ComponentType, ReactElement} from 'react';
import {Navigate} from 'react-router';
import {DayBookPage} from './DayBookPage';
import {GrossProfitPage} from './GrossProfitPage';
import {LedgersPage} from './LedgersPage';
import {RegisterPage} from './RegisterPage';
import type {AccountTab} from './routes';
import {StockValuationPage} from './StockValuationPage';
import {TrialBalancePage} from './TrialBalancePage';

export const TAB_PAGES: Record<AccountTab, ComponentType> = {
  'day-book': DayBookPage,
  'sales-register': () => <RegisterPage name="sales-register" />,
  'purchase-register': () => <RegisterPage name="purchase-register" />,
  ledgers: LedgersPage,
  'trial-balance': TrialBalancePage,
  'stock-valuation': StockValuationPage,
  'gross-profit': GrossProfitPage,
};

export function FirstTabRedirect(): ReactElement {
  return <Navigate replace to="/accounts/day-book" />;
}
