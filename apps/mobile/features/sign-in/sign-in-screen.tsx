import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string, type StringSchema } from 'yup';
import { useSessionSteps } from '../../app/contexts';
import { parseServerAddress } from '../../app/session/server-address';
import type { SignInProblem } from '../../app/session/state';
import { Button, Stack, TextField, useForm, useLocale } from '../../ui';
import { rememberServer, useLikelyServer } from './server-memory';
import { Welcome } from './welcome';

const ServerScanner = lazy(() => import('./server-scanner'));

function useAddressRule(): StringSchema<string> {
  const { t } = useTranslation();
  return string()
    .defined()
    .test('address', (text, { createError }) => {
      const address = parseServerAddress(text);
      return 'server' in address || createError({ message: t(`signIn.server.${address.problem}`) });
    });
}

function SignInForm({
  problem,
  likely,
}: {
  problem?: SignInProblem;
  likely: string;
}): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const session = useSessionSteps();
  const [scanning, setScanning] = useState(false);
  const form = useForm(object({ address: useAddressRule() }), { address: likely });

  const signIn = form.handleSubmit(async ({ address }) => {
    const parsed = parseServerAddress(address);
    if (!('server' in parsed)) return;
    await rememberServer(parsed.server);
    await session.signIn({ server: parsed.server, locale });
  });

  function onScanned(server: string): void {
    setScanning(false);
    form.setValue('address', server, { shouldValidate: true });
  }

  const footer = (
    <>
      <Button label={t('signIn.signIn')} onPress={signIn} />
      <Button kind="quiet" label={t('signIn.trySample')} onPress={() => session.trySample()} />
    </>
  );
  return (
    <Welcome problem={problem} footer={footer}>
      <Stack gap="sm">
        <TextField
          control={form.control}
          name="address"
          label={t('signIn.server.label')}
          hint={t('signIn.server.hint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={300}
          enterKeyHint="go"
          onSubmitEditing={() => void signIn()}
        />
        <Button
          kind="secondary"
          icon="scan"
          label={t('signIn.scan.open')}
          onPress={() => setScanning(true)}
        />
      </Stack>
      <Suspense>
        {scanning && <ServerScanner onServer={onScanned} onClose={() => setScanning(false)} />}
      </Suspense>
    </Welcome>
  );
}

export function SignInScreen({ problem }: { problem?: SignInProblem }): ReactElement | null {
  const likely = useLikelyServer();
  return likely === undefined ? null : <SignInForm problem={problem} likely={likely} />;
}
