import { AppText } from 'drywake-mobile/components/ui/AppText';
import { Button } from 'drywake-mobile/components/ui/Button';
import { Card } from 'drywake-mobile/components/ui/Card';
import { TextField } from 'drywake-mobile/components/ui/TextField';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import type { Letter } from '../server/mailCatcher.ts';
import { TEST_ADDRESS } from '../server/testLogin.ts';

const POLL_MS = 1500;

export function ServerControls({ helperUrl }: { helperUrl: string }): ReactNode {
  const [letter, setLetter] = useState<Letter | null>(null);
  const [code, setCode] = useState('');
  const [outcome, setOutcome] = useState(
    'With no code, the rivals create a 250 m race that starts in 100 s.',
  );

  useEffect(() => {
    const poll = (): Promise<void> =>
      fetch(`${helperUrl}/letter`)
        .then((reply) => reply.json())
        .then(setLetter, () => undefined);
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [helperUrl]);

  function enterRivals(): Promise<void> {
    const reply = fetch(`${helperUrl}/rivals`, { method: 'POST', body: code });
    return reply
      .then((answer) => answer.text())
      .then(setOutcome, () => setOutcome('The dev server is not running.'));
  }

  return (
    <Card>
      <AppText variant="caption" selectable>{`Test login: ${TEST_ADDRESS}`}</AppText>
      <AppText variant="strong" selectable>
        {letter ? `Code for ${letter.to}: ${letter.code}` : 'E-mailed codes show here.'}
      </AppText>
      <View className="flex-row items-end gap-2">
        <TextField
          label="Race for the rivals"
          placeholder="Its code"
          value={code}
          onChangeText={setCode}
          className="flex-1"
        />
        <Button label="Enter 3 rivals" variant="tinted" onPress={enterRivals} />
      </View>
      <AppText variant="caption" tone="soft" selectable>
        {outcome}
      </AppText>
    </Card>
  );
}
