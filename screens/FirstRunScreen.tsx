import { Disclaimer } from '@components/Disclaimer';
import { ActionBar } from '@components/ui/ActionBar';
import { Card } from '@components/ui/Card';
import { Page, PageContent } from '@components/ui/Page';
import { useUpdateSettings } from '@hooks/useSettings';

import { Welcome } from './firstRun/Welcome';

export function FirstRunScreen() {
  const updateSettings = useUpdateSettings();
  const acceptDisclaimer = () => updateSettings({ disclaimerAccepted: true });
  return (
    <Page>
      <PageContent isCentered>
        <Welcome />
        <Card>
          <Disclaimer />
        </Card>
      </PageContent>
      <ActionBar
        actions={[{ label: 'I understand', variant: 'primary', onPress: acceptDisclaimer }]}
      />
    </Page>
  );
}
