import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInProblem } from '../../app/session/state';
import { Notice, Screen, Text } from '../../ui';
import { LanguageChoice } from '../settings/language-choice';

interface WelcomeProps {
  problem: SignInProblem | undefined;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the screens from which one signs in. */
export function Welcome({ problem, footer, children }: WelcomeProps): ReactElement {
  const { t } = useTranslation();
  const hero = <Text color="onHeaderSoft">{t('signIn.tagline')}</Text>;
  return (
    <Screen title={t('signIn.appName')} hero={hero} footer={footer}>
      {problem && <Notice tone="owes" message={t(`signIn.problem.${problem}`)} />}
      <LanguageChoice />
      {children}
    </Screen>
  );
}
