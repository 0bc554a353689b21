import { Card } from '@components/ui/Card';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { showMessage } from '@hooks/messages';
import { useSettings, useUpdateSettings } from '@hooks/useSettings';
import { UNITS, type Units } from '@lib/storage/schemas';

const UNIT_NAMES: Record<Units, string> = { km: 'kilometres', mi: 'miles' };

export function UnitsCard() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  function selectUnits(units: Units) {
    updateSettings({ units });
    showMessage(`Distances are in ${UNIT_NAMES[units]}`);
  }

  return (
    <Card title="Units">
      <ChoiceGroup
        label="Units"
        values={UNITS}
        selected={settings.units}
        formatValue={String}
        onSelect={selectUnits}
      />
    </Card>
  );
}
