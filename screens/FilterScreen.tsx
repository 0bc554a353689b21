import { ActionBar } from '@components/ui/ActionBar';
import { Page, PageContent } from '@components/ui/Page';
import { PageHeader } from '@components/ui/PageHeader';

import { FilterCards } from './filter/FilterCards';
import { useFilterDraft } from './filter/useFilterDraft';

export function FilterScreen() {
  const { draft, setDraft, applyDraft } = useFilterDraft();
  return (
    <Page>
      <PageHeader title="Filters" />
      <PageContent>
        <FilterCards filter={draft} onChange={setDraft} />
      </PageContent>
      <ActionBar actions={[{ label: 'Apply', variant: 'primary', onPress: applyDraft }]} />
    </Page>
  );
}
