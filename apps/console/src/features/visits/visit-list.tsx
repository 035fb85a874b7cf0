import type { Place, Visit } from '@fob/domain';
import PlaceIcon from '@mui/icons-material/PlaceOutlined';
import Link from '@mui/material/Link';
import type { ReactElement } from 'react';
import { Code, Col, ListPage, Status, Table, useFormats, useText } from '../../kit';
import { Aside, OneOfFilter, ShopCol, ShopWorkFilters, UserCol, WhenCol } from '../../trade';

const STATUSES: Visit['status'][] = ['visited', 'skipped'];

/** The map is another site's, and learns of a place only when its link is followed. */
function Stamp({ latitude, longitude, accuracyM }: Place): ReactElement {
  const t = useText();
  const [north, east] = [latitude.toFixed(5), longitude.toFixed(5)];
  return (
    <>
      <Link
        href={`https://www.openstreetmap.org/?mlat=${north}&mlon=${east}&zoom=18`}
        target="_blank"
        rel="noreferrer"
      >
        <Code>{`${north}, ${east}`}</Code>
      </Link>
      <Aside>{t('visits.within', { metres: useFormats().number(Math.round(accuracyM)) })}</Aside>
    </>
  );
}

export default function VisitList(): ReactElement {
  const t = useText();
  const outcome = ({ status, reason }: Visit): ReactElement => (
    <>
      <Status tone={status === 'visited' ? 'good' : 'waiting'} label={t(`visits.${status}`)} />
      <Aside>{reason}</Aside>
    </>
  );
  return (
    <ListPage
      list="visits"
      title={t('visits.title')}
      filters={
        <ShopWorkFilters>
          <OneOfFilter
            source="status"
            label="kit.status"
            values={STATUSES}
            textOf={(status) => `visits.${status}`}
          />
        </ShopWorkFilters>
      }
      empty={{ icon: PlaceIcon, title: t('visits.empty'), hint: t('visits.emptyHint') }}
    >
      <Table>
        <WhenCol />
        <ShopCol />
        <UserCol />
        <Col source="status" label={t('kit.status')} render={outcome} />
        <Col<Visit>
          source="place"
          label={t('visits.place')}
          render={({ place }) => place && <Stamp {...place} />}
        />
      </Table>
    </ListPage>
  );
}
