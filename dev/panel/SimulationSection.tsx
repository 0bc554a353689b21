import { useState } from 'react';
import { View } from 'react-native';

import { AppButton } from '@components/ui/AppButton';
import { AppText } from '@components/ui/AppText';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { SwitchRow } from '@components/ui/SwitchRow';

import { type Simulation, simulation, skipFetchInterval, updateSimulation } from '../simulation';
import { TEXT_SCALE } from '../textScale';
import { setUrlParameter } from '../urlParameters';

export function SimulationSection() {
  const [switches, setSwitches] = useState({ ...simulation });

  function updateSwitches(patch: Partial<Simulation>) {
    updateSimulation(patch);
    setSwitches({ ...simulation });
  }

  return (
    <>
      <View>
        <SwitchRow
          label="Fail requests"
          isOn={switches.isFailing}
          onChange={(isFailing) => updateSwitches({ isFailing })}
        />
        <SwitchRow
          label="Delay requests by 3 s"
          isOn={switches.isDelayed}
          onChange={(isDelayed) => updateSwitches({ isDelayed })}
        />
        <SwitchRow
          label="Refuse notification permission"
          isOn={switches.areNoticesBlocked}
          onChange={(areNoticesBlocked) => updateSwitches({ areNoticesBlocked })}
        />
      </View>
      <AppButton label="Move the clock past the 60 s rule" onPress={skipFetchInterval} />
      <AppText variant="label">Text size</AppText>
      <ChoiceGroup
        label="Text size"
        values={[1, 1.5, 2]}
        selected={TEXT_SCALE}
        formatValue={(scale) => `${scale * 100}%`}
        onSelect={reloadWithTextScale}
      />
    </>
  );
}

function reloadWithTextScale(scale: number) {
  setUrlParameter('textScale', scale === 1 ? null : String(scale));
  window.location.reload();
}
