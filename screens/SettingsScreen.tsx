import { Page, PageContent } from '@components/ui/Page';
import { PageHeader } from '@components/ui/PageHeader';

import { AboutCards } from './settings/AboutCards';
import { NoticesCard } from './settings/NoticesCard';
import { UnitsCard } from './settings/UnitsCard';

export function SettingsScreen() {
  return (
    <Page>
      <PageHeader title="Settings" />
      <PageContent>
        <NoticesCard />
        <UnitsCard />
        <AboutCards />
      </PageContent>
    </Page>
  );
}
