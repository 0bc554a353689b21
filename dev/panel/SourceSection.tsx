import { useState } from 'react';

import { AppText } from '@components/ui/AppText';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { ErrorText } from '@components/ui/ErrorText';

import { parseCapture } from '../../test/fakes/features';
import type { DataSource } from '../previewEnvironment';
import { setUrlParameter } from '../urlParameters';

type Props = { sourceKind: DataSource['kind']; onSourceChange(source: DataSource): void };

export function SourceSection({ sourceKind, onSourceChange }: Props) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function selectSource(source: DataSource) {
    setUrlParameter('feed', source.kind === 'live' ? 'live' : null);
    onSourceChange(source);
  }

  async function loadFile(file: File | undefined) {
    if (!file) return;
    try {
      selectSource({ kind: 'file', capture: parseCapture(await file.text(), file.name) });
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <ChoiceGroup<DataSource['kind']>
        label="Data source"
        values={['sample', 'live']}
        selected={sourceKind}
        formatValue={(kind) => (kind === 'live' ? 'Live USGS' : 'Sample')}
        onSelect={(kind) => selectSource({ kind: kind === 'live' ? 'live' : 'sample' })}
      />
      <AppText variant="label">Load a GeoJSON file</AppText>
      <input
        type="file"
        aria-label="Load a GeoJSON file"
        accept=".geojson,.json"
        onChange={(event) => loadFile(event.target.files?.[0])}
      />
      {errorMessage !== null && <ErrorText message={errorMessage} />}
    </>
  );
}
