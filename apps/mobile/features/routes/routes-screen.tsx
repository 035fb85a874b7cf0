import { queries, type RouteSummary } from '@fob/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, SyncBadge, useAppNavigation, useLiveQuery, useSession } from '../../app';
import {
  Amount,
  Button,
  EmptyState,
  Inline,
  Progress,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Text,
} from '../../ui';

function RouteRow({ summary }: { summary: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { route, dueToday, shopCount, visitedCount, balanceMinor } = summary;
  const progress = t('routes.progress', { visited: visitedCount, total: shopCount });
  return (
    <Row
      testID="route"
      icon="route"
      tone={dueToday ? 'solid' : 'cobalt'}
      title={route.name}
      subtitle={progress}
      onPress={() => navigation.navigate('Route', { routeId: route.id })}
    >
      <Stack gap="xs">
        {(dueToday || visitedCount > 0) && <Progress fraction={visitedCount / shopCount} />}
        <Inline wrap gap="xs">
          <Text size="caption" color="inkSoft">
            {t('routes.outstanding')}
          </Text>
          <Amount minor={balanceMinor} color={balanceMinor > 0 ? 'owes' : 'ink'} />
        </Inline>
      </Stack>
    </Row>
  );
}

function RouteRows({ routes }: { routes: RouteSummary[] }): ReactElement {
  const { t } = useTranslation();
  if (routes.length === 0) {
    return (
      <EmptyState
        icon="route"
        title={t('routes.empty.title')}
        message={t('routes.empty.message')}
      />
    );
  }
  const today = routes.filter(({ dueToday }) => dueToday);
  const others = routes.filter(({ dueToday }) => !dueToday);
  const rowOf = (summary: RouteSummary): ReactElement => (
    <RouteRow key={summary.route.id} summary={summary} />
  );
  return (
    <>
      {today.length > 0 && <SectionTitle title={t('routes.today')} />}
      {today.map(rowOf)}
      {today.length > 0 && others.length > 0 && <SectionTitle title={t('routes.others')} />}
      {others.map(rowOf)}
    </>
  );
}

/** The route to work on now: one begun and not finished, or else one that is due today. */
function routeAtHand(routes: RouteSummary[]): { summary: RouteSummary; begun: boolean } | null {
  const doneOf = (summary: RouteSummary): number => summary.visitedCount + summary.skippedCount;
  const unfinished = routes.filter((summary) => doneOf(summary) < summary.shopCount);
  const summary = unfinished.find((each) => each.dueToday || doneOf(each) > 0);
  return summary ? { summary, begun: doneOf(summary) > 0 } : null;
}

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const result = useLiveQuery(queries.routes());
  const atHand = routeAtHand(result.data ?? []);
  return (
    <Screen
      title={t('routes.title')}
      subtitle={user.name}
      actions={<SyncBadge />}
      body="flush"
      footer={
        atHand && (
          <Button
            label={t(atHand.begun ? 'routes.resume' : 'routes.start')}
            onPress={() => navigation.navigate('Route', { routeId: atHand.summary.route.id })}
          />
        )
      }
    >
      <Loaded result={result}>{(routes) => <RouteRows routes={routes} />}</Loaded>
    </Screen>
  );
}
