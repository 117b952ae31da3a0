import { AppText } from 'drywake-mobile/components/ui/AppText';
import { Button } from 'drywake-mobile/components/ui/Button';
import { Card } from 'drywake-mobile/components/ui/Card';
import { Segmented } from 'drywake-mobile/components/ui/Segmented';
import { TextField } from 'drywake-mobile/components/ui/TextField';
import type { App } from 'drywake-mobile/createApp';
import type { RadioState } from 'drywake-mobile/types/radio';
import { type ReactNode, useEffect, useReducer, useState } from 'react';
import { View } from 'react-native';
import type { Simulation } from '../simulation.ts';
import { type Dial, knobsOf } from './knobs.ts';

const RADIO_STATES: Record<string, string> = {
  ready: 'On',
  off: 'Off',
  denied: 'Denied',
  locationOff: 'No location',
};

function DialField({ label, value, field, set }: Dial): ReactNode {
  const [error, setError] = useState<string>();
  function turn(text: string): void {
    const typed = field.safeParse(text);
    setError(typed.error?.issues[0]?.message);
    if (typed.success) set(typed.data);
  }
  return (
    <TextField
      label={label}
      defaultValue={`${value}`}
      inputMode="decimal"
      error={error}
      onChangeText={turn}
      className="flex-1"
    />
  );
}

export function WorldControls({
  simulation,
  app,
}: {
  simulation: Simulation;
  app: App;
}): ReactNode {
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => app.stores.devices.subscribe(render), [app]);
  const { dials, switches } = knobsOf(simulation);

  function row(
    label: string,
    options: Record<string, string>,
    value: string,
    set: (value: string) => void,
  ): ReactNode {
    return (
      <View key={label} className="flex-row items-center">
        <AppText variant="label" className="w-1/4">
          {label}
        </AppText>
        <View className="flex-1">
          <Segmented
            label={label}
            options={options}
            value={value}
            onChange={(next) => {
              set(next);
              render();
            }}
          />
        </View>
      </View>
    );
  }

  return (
    <Card>
      <View className="flex-row gap-2">
        {dials.map((dial) => (
          <DialField key={`${dial.label} ${dial.value}`} {...dial} />
        ))}
      </View>
      {switches.map(({ label, options, value, set }) =>
        row(label, options, value ? 'on' : 'off', (next) => set(next === 'on')),
      )}
      {row('Bluetooth', RADIO_STATES, simulation.radio.state, (state) =>
        simulation.radio.setState(state as RadioState),
      )}
      <Button
        label="Skip ahead a minute"
        variant="outline"
        onPress={() => simulation.clock.skip(60_000)}
      />
    </Card>
  );
}
