import { zodResolver } from '@hookform/resolvers/zod';
import { type CodeRequest, codeRequestSchema, type Login, loginSchema } from 'drywake-core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { useTask } from '../../hooks/useTask';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Logo } from '../ui/Logo';

interface Props {
  requestCode(request: CodeRequest): Promise<void>;
  signIn(login: Login): Promise<void>;
}

function CodeStep({
  email,
  requestCode,
  signIn,
  onBack,
}: Props & { email: string; onBack(): void }): ReactNode {
  const { toast } = useFeedback();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email, code: '' },
  });
  const login = useTask(signIn, 'inPlace');
  const resend = useTask(() =>
    requestCode({ email }).then(() => toast('A new code is on its way')),
  );
  const submit = (): Promise<void> => handleSubmit((values) => login.run(values))();
  return (
    <>
      <AppText tone="soft">{`We sent a six-digit code to ${email}. It lasts 10 minutes.`}</AppText>
      <FormField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={login.error}
        onSubmitEditing={submit}
      />
      <Button label="Sign in" busy={login.busy} onPress={submit} />
      <View className="flex-row flex-wrap justify-between">
        <Button label="Send a new code" variant="quiet" busy={resend.busy} onPress={resend.run} />
        <Button label="Change address" variant="quiet" onPress={onBack} />
      </View>
    </>
  );
}

/** One flow registers and signs in: an address, then the code that was sent to it. */
export function SignInForm(props: Props): ReactNode {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const request = useTask(
    (values: CodeRequest) => props.requestCode(values).then(() => setSentTo(values.email)),
    'inPlace',
  );
  const submit = (): Promise<void> => handleSubmit((values) => request.run(values))();
  return (
    <View className="w-full max-w-md gap-4 self-center pt-4">
      <Logo size={56} />
      <AppText variant="title">{sentTo ? 'Check your e-mail' : 'Your logbook, everywhere'}</AppText>
      {sentTo ? (
        <CodeStep {...props} email={sentTo} onBack={() => setSentTo(null)} />
      ) : (
        <>
          <AppText tone="soft">
            There is no password. We e-mail you a code, and a new address gets a free account.
          </AppText>
          <FormField
            control={control}
            name="email"
            label="E-mail address"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            error={request.error}
            onSubmitEditing={submit}
          />
          <Button label="Send code" busy={request.busy} onPress={submit} />
        </>
      )}
    </View>
  );
}
