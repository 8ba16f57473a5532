import { cashFlowReport, trendReport } from './calendarReports';
import { depositsReport, duesAndCollectionsReport, returnsReport } from './entryReports';
import { balancesReport, fundReport, rankingReport } from './partyReports';

export const REPORTS = {
  srOutstanding: balancesReport('sr'),
  shopDue: balancesReport('shop'),
  duesAndCollections: duesAndCollectionsReport,
  deposits: depositsReport,
  returns: returnsReport,
  srFund: fundReport,
  cashFlow: cashFlowReport,
  topAssigned: rankingReport('assigned'),
  topReturners: rankingReport('returned'),
  trends: trendReport,
};

export type ReportName = keyof typeof REPORTS;
export const REPORT_NAMES = Object.keys(REPORTS) as ReportName[];
