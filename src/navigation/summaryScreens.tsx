import { LeadsScreen } from '../screens/Leads/LeadsScreen';
import { SessionLeadsScreen } from '../screens/Leads/SessionLeadsScreen';
import { SessionsScreen } from '../screens/Sessions/SessionsScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';
import { AppStack, MainTabs } from './navigators';

export const summaryScreens = (
  <>
    <AppStack.Screen name="Summary" component={SummaryScreen} />
    <AppStack.Screen name="SessionLeads" component={SessionLeadsScreen} />
  </>
);

export const summaryTabs = (
  <>
    <MainTabs.Screen name="Sessions" component={SessionsScreen} />
    <MainTabs.Screen name="Leads" component={LeadsScreen} />
  </>
);
